import { Pressable, View } from 'react-native';

import { Text } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';
import { cn } from '~/lib/theme/cn';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { describeItem, formatWarning } from '../../../util/itemDescriptions';
import type { ItemCheck } from '../../../util/layoutWarnings';
import { ItemAvatar } from '../ItemAvatar';
import { WarningBadges } from '../WarningBadges';
import { NudgeControls } from './NudgeControls';

export function ItemCheckRow({ check, isSelected }: { check: ItemCheck; isSelected: boolean }) {
  const { t } = useTranslation();
  const { selectItem } = useEditorActions();
  const northBearing = useEditor((state) => state.details.northBearing);
  const { item, warnings } = check;
  const name = getItemName(item, t);
  const description = describeItem(item, northBearing, t);

  return (
    <View className={cn('rounded-tile px-2', isSelected && 'bg-background')}>
      <Pressable
        role="button"
        aria-label={[name, ...warnings.map((warning) => formatWarning(warning, t))].join(', ')}
        aria-expanded={isSelected}
        accessibilityHint={description}
        onPress={() => selectItem(isSelected ? null : item.id)}
        className="flex-row items-center gap-3 py-1.5 active:opacity-60"
      >
        <ItemAvatar item={item} />
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-semibold">
            {name}
          </Text>
          <WarningBadges warnings={warnings} />
          {warnings.length === 0 && (
            <Text variant="secondary" color="mutedForeground">
              {description}
            </Text>
          )}
        </View>
      </Pressable>
      {isSelected && <NudgeControls check={check} />}
    </View>
  );
}
