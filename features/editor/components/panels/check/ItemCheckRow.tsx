import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';

import { IconButton, Text } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';
import { cn } from '~/lib/theme/cn';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { describeItem, formatPosition, formatWarning } from '../../../util/itemDescriptions';
import type { ItemCheck } from '../../../util/layoutWarnings';
import { ItemAvatar } from '../ItemAvatar';
import { WarningBadges } from '../WarningBadges';
import { getItemNudges } from './itemNudges';

/** A screen reader offers the item's nudges as actions of the row. */
export function ItemCheckRow({ check: { item, warnings } }: { check: ItemCheck }) {
  const { t } = useTranslation();
  const { closeSheet, selectItem, updateItem } = useEditorActions();
  const northBearing = useEditor((state) => state.details.northBearing);
  const isSelected = useEditor((state) => state.selectedItemId === item.id);
  const name = getItemName(item, t);
  const title = item.locked ? `${name} · ${t('panels.inspector.locked')}` : name;
  const position = formatPosition(item, t);
  const warningTexts = warnings.map((warning) => formatWarning(warning, t));
  const nudges = item.locked ? [] : getItemNudges(item, t);
  useChangeAnnouncement([position, ...warningTexts], isSelected);

  function applyNudge({ nativeEvent }: AccessibilityActionEvent) {
    const nudge = nudges.find(({ label }) => label === nativeEvent.actionName);
    selectItem(item.id);
    if (nudge) updateItem(item.id, nudge.changes);
  }

  return (
    <View
      className={cn(
        'flex-row rounded-tile border pl-2',
        isSelected ? 'border-primary bg-background' : 'border-transparent',
      )}
    >
      <Pressable
        role="button"
        aria-label={[title, ...warningTexts].join(', ')}
        aria-selected={isSelected}
        accessibilityHint={position}
        accessibilityActions={nudges.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={applyNudge}
        onPress={() => selectItem(item.id)}
        className="flex-1 flex-row gap-3 py-1.5 active:opacity-60"
      >
        <ItemAvatar item={item} />
        <View className="flex-1 justify-center gap-0.5">
          <Text numberOfLines={2} className="font-semibold">
            {title}
          </Text>
          <WarningBadges warnings={warnings} />
          {warnings.length === 0 && (
            <Text variant="secondary" color="mutedForeground">
              {describeItem(item, northBearing, t)}
            </Text>
          )}
        </View>
      </Pressable>
      {isSelected && (
        <IconButton
          label={t('common.edit')}
          icon={Pencil}
          color="primary"
          onPress={closeSheet}
          className="mt-1.5"
        />
      )}
    </View>
  );
}
