import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useConfirmDiscard } from '~/hooks/useConfirmDiscard';
import { useCollection } from '~/hooks/useDatabase';
import { useSubmitLock } from '~/hooks/useSubmitLock';
import { useToast } from '~/hooks/useToast';
import { useTranslation } from '~/hooks/useTranslation';

import { gearRecordType } from '../model/gearItem';
import { useStoreGear } from '../store/useStoreGear';
import { createImportRows, type GearImportRow } from '../util/gearImport';
import type { GearListRow } from '../util/gearListRow';
import { GearImportPreview } from './GearImportPreview';
import { GearImportSource } from './GearImportSource';

/** Two steps: the list's source, then its preview. Going back from the preview keeps the text. */
export function GearImport({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const gear = useCollection(gearRecordType);
  const { storeGear, progress } = useStoreGear();
  const [text, setText] = useState('');
  const [rows, setRows] = useState<GearImportRow[] | null>(null);
  const isDoneRef = useRef(false);

  usePreventRemove(rows !== null || text.trim() !== '', async ({ data }) => {
    if (isDoneRef.current || (!rows && (await confirmDiscard()))) navigation.dispatch(data.action);
    else if (progress === null) setRows(null);
  });

  function showPreview(listRows: readonly GearListRow[]) {
    setRows(createImportRows(listRows, gear.getAll()));
  }

  const importRows = useSubmitLock(async (newRows: readonly GearImportRow[]) => {
    const count = await storeGear(
      newRows.map(({ name, category, quantity, notes }) => ({ name, category, quantity, notes })),
    );
    if (count < newRows.length) {
      const storedRows = new Set(newRows.slice(0, count));
      setRows(rows?.map((row) => (storedRows.has(row) ? { ...row, isOwned: true } : row)) ?? null);
      const message =
        count > 0 ? t('gearImport.partlyAdded', { count }) : t('common.storage.actionFailed');
      void showToast({ message });
      return false;
    }
    isDoneRef.current = true;
    onDone();
    if (count > 0) void showToast({ message: t('gearImport.added', { count }) });
    return true;
  });

  return rows ? (
    <GearImportPreview rows={rows} progress={progress} onImport={importRows} />
  ) : (
    <GearImportSource text={text} onChangeText={setText} onParsed={showPreview} />
  );
}
