import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton, useDoubleTapGuard } from '~/components/ui';
import { SizeButton } from '~/features/itemControls';
import { usePlacementPress } from '~/features/palette';
import type { PlacedItem } from '~/features/plan';
import { useConfirm } from '~/hooks/useConfirm';
import { useFontScale } from '~/hooks/useFontScale';
import { useAnnouncement, useChangeAnnouncement, useInitialFocus } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditorActions } from '../../../hooks/useEditor';
import { rotationStepDeg } from '../../../util/touchTolerances';
import { SheetButton, sheetButtonClasses, SheetButtonRow } from '../../frame/SheetButton';
import { SheetScrollView } from '../../frame/SheetScrollView';
import { ToolInspectorActions } from '../../tools';
import { ItemSummary, useHasRoomForPicture, useItemTexts, useSummaryHeight } from '../ItemSummary';
import { getRotationNudges } from '../nudge/nudges';
import { useItemWarnings } from '../useLayoutCheck';
import { ItemOptions } from './ItemOptions';

function ItemActions({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const actions = useEditorActions();
  if (item.locked) {
    return (
      <SheetButton
        label={t('panels.inspector.unlock')}
        icon={LockKeyholeOpen}
        onPress={() => actions.updateItem(item.id, { locked: undefined })}
      />
    );
  }

  return (
    <>
      {getRotationNudges(item, actions, t).map(({ label, icon, apply }) => (
        <SheetButton
          key={label}
          label={`${rotationStepDeg}°`}
          aria-label={label}
          icon={icon}
          onPress={apply}
        />
      ))}
      <SizeButton item={item} onChange={actions.updateItem} className={sheetButtonClasses} />
    </>
  );
}

export function Inspector({ item }: { item: PlacedItem }) {
  const { t } = useTranslation();
  const { deleteItem, duplicateItem } = useEditorActions();
  const confirm = useConfirm();
  const [isOptionsPage, setIsOptionsPage] = useState(false);
  const warnings = useItemWarnings(item);
  const { title, description, warningTexts } = useItemTexts(item, warnings);
  const hasRoomForPicture = useHasRoomForPicture();
  // Large text, or the back button in a narrow window, leaves fewer characters per line.
  const hasShortLines = useFontScale() > 1 || (isOptionsPage && !hasRoomForPicture);
  const detailLineCount = hasShortLines ? 3 : 2;
  const height = useSummaryHeight(detailLineCount);
  const summaryRef = useInitialFocus<View>();
  const handleDuplicatePress = usePlacementPress(item, () => duplicateItem(item.id));
  useChangeAnnouncement([title, description, `${Math.round(item.rotation)}°`]);
  useAnnouncement(warningTexts);
  useDoubleTapGuard(`${isOptionsPage} ${item.locked}`);

  async function requestDeletion() {
    const isConfirmed =
      !item.locked ||
      (await confirm({
        title: t('panels.inspector.deleteLocked', { name: title }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) deleteItem(item.id);
  }

  const header = (
    <View className="-mb-1.5 -mr-2 flex-row items-center" style={{ height }}>
      {isOptionsPage && (
        <IconButton
          label={t('panels.inspector.closeOptions')}
          icon={ChevronLeft}
          variant="secondary"
          onPress={() => setIsOptionsPage(false)}
          className="mr-3"
        />
      )}
      <Pressable
        ref={summaryRef}
        role="button"
        aria-label={t('panels.inspector.options', { name: title })}
        aria-expanded={isOptionsPage}
        accessibilityHint={[description, ...warningTexts].join(', ')}
        onPress={() => setIsOptionsPage(!isOptionsPage)}
        className="flex-1 self-stretch active:opacity-70"
      >
        <ItemSummary
          item={item}
          warnings={warnings}
          detailLineCount={detailLineCount}
          hasPicture={hasRoomForPicture && !isOptionsPage}
          titleIcon={isOptionsPage ? undefined : ChevronRight}
        />
      </Pressable>
      <IconButton label={t('common.duplicate')} icon={Copy} onPress={handleDuplicatePress} />
      <IconButton
        label={t('common.delete')}
        icon={Trash}
        color="destructive"
        onPress={() => void requestDeletion()}
      />
    </View>
  );

  return (
    <SheetScrollView header={header}>
      {isOptionsPage ? (
        <ItemOptions item={item} />
      ) : (
        <SheetButtonRow>
          <ItemActions item={item} />
          <ToolInspectorActions item={item} />
        </SheetButtonRow>
      )}
    </SheetScrollView>
  );
}
