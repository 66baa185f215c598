import { usePreventRemove } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionMenu, Button, EmptyState, IconButton, StackScreen } from '~/components/ui';
import { gearRecordType, StarterSetDialog, type GearItem } from '~/features/gear';
import { planRecordType, type PlanRecord } from '~/features/plan';
import { useCommit } from '~/hooks/useCommit';
import { useConfirm } from '~/hooks/useConfirm';
import { useCollection, useRecords } from '~/hooks/useDatabase';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useServices';
import { useShareText } from '~/hooks/useShareText';
import { deleteRecord, putRecord } from '~/lib/storage/recordChange';

import { checklistRecordType } from '../model/checklist';
import { useChecklist, useEditChecklist } from '../store/useChecklist';
import { applyGearSelection } from '../util/checklistEdits';
import { formatChecklistText } from '../util/checklistText';
import { getCanvasEntries, getTripSources } from '../util/entrySources';
import { EntryDialog } from './EntryDialog';
import { EntrySourceDialog } from './EntrySourceDialog';
import { GearPicker } from './GearPicker';
import { PackingList } from './PackingList';

interface PlanChecklistProps {
  planRecord: PlanRecord;
  emptyIllustration: ReactNode;
  onMarkReady: () => void;
}

/** The gear picker until the plan has a checklist, and the packing list from then on. */
export function PlanChecklist({ planRecord, emptyIllustration, onMarkReady }: PlanChecklistProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { shareText } = useShareText();
  const { generateId } = useServices();
  const confirm = useConfirm();
  const { plan } = planRecord;
  const commit = useCommit();
  const checklist = useChecklist(plan.id);
  const editChecklist = useEditChecklist(plan.id);
  const library = useRecords(gearRecordType);
  const [isChoosingGear, setIsChoosingGear] = useState(false);
  const [dialog, setDialog] = useState<'menu' | 'oneOff' | 'source' | 'starterSet' | null>(null);
  const plans = useCollection(planRecordType);
  const checklists = useCollection(checklistRecordType);
  // Other trips cannot change while this screen is open, so a tick need not list them again.
  const [trips] = useState(() =>
    getTripSources(
      plan.id,
      plans.getAll().map((record) => record.plan),
      checklists.getAll(),
    ),
  );
  const canvasEntries = getCanvasEntries(planRecord, library, t);
  const hasSource = trips.length > 0 || canvasEntries.length > 0;
  const sourceAction = {
    label: t('checklist.source.open'),
    icon: CopyPlus,
    onPress: () => setDialog('source'),
  };
  const isPickerVisible = library.length > 0 && (isChoosingGear || !checklist);
  const chooseGearLabel = t(library.length > 0 ? 'checklist.chooseGear' : 'gear.starter.open');

  // Going back from the picker of an existing checklist returns to that checklist.
  usePreventRemove(isPickerVisible && checklist !== undefined, () => setIsChoosingGear(false));

  function chooseGear() {
    if (library.length === 0) setDialog('starterSet');
    else setIsChoosingGear(true);
  }

  function addStarterGear(selectedGear: GearItem[]) {
    return editChecklist(
      (current) => applyGearSelection(current, { selectedGear, deselectedGear: [] }, generateId),
      selectedGear.map((gearItem) => putRecord(gearRecordType, gearItem)),
    );
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('checklist.delete.title'),
      message: t('checklist.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && checklist) await commit([deleteRecord(checklistRecordType, checklist.id)]);
  }

  function renderContent() {
    if (isPickerVisible) {
      return (
        <GearPicker
          planRecord={planRecord}
          library={library}
          checklist={checklist}
          otherStart={
            hasSource && !checklist && <Button {...sourceAction} variant="ghost" size="small" />
          }
          onDone={() => setIsChoosingGear(false)}
        />
      );
    }
    if (checklist && checklist.entries.length > 0) {
      return (
        <PackingList
          checklist={checklist}
          planStatus={plan.status}
          onAddOneOff={() => setDialog('oneOff')}
          onMarkReady={onMarkReady}
        />
      );
    }
    return (
      <EmptyState
        illustration={emptyIllustration}
        title={t('checklist.empty.title')}
        message={t('checklist.empty.message')}
      >
        <Button label={chooseGearLabel} icon={Backpack} onPress={chooseGear} />
        {hasSource && <Button {...sourceAction} variant="secondary" />}
        <Button
          label={t('checklist.addOneOff')}
          variant="ghost"
          onPress={() => setDialog('oneOff')}
        />
      </EmptyState>
    );
  }

  return (
    <StackScreen
      title={t('checklist.title')}
      subtitle={plan.name}
      actions={
        checklist &&
        !isPickerVisible && (
          <IconButton
            label={t('common.moreActions')}
            icon={EllipsisVertical}
            onPress={() => setDialog('menu')}
          />
        )
      }
    >
      {renderContent()}
      {dialog === 'menu' && checklist && (
        <ActionMenu
          title={t('checklist.title')}
          onClose={() => setDialog(null)}
          actions={[
            { label: chooseGearLabel, icon: Backpack, onPress: chooseGear },
            { label: t('checklist.addOneOff'), icon: Plus, onPress: () => setDialog('oneOff') },
            ...(hasSource ? [sourceAction] : []),
            {
              label: t('transfer.shareAsText'),
              icon: MessageSquareText,
              onPress: () => shareText(formatChecklistText(checklist, plan, formatter)),
            },
            {
              label: t('checklist.delete.action'),
              icon: Trash,
              tone: 'destructive',
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
      {dialog === 'oneOff' && <EntryDialog planId={plan.id} onClose={() => setDialog(null)} />}
      {dialog === 'source' && (
        <EntrySourceDialog
          planId={plan.id}
          canvasEntries={canvasEntries}
          trips={trips}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'starterSet' && (
        <StarterSetDialog onAdd={addStarterGear} onClose={() => setDialog(null)} />
      )}
    </StackScreen>
  );
}
