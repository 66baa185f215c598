import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { IconButton, Text } from '~/components/ui';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { describeItem, formatPosition, formatWarning } from '../../../util/itemDescriptions';
import type { ItemCheck } from '../../../util/layoutWarnings';
import { ItemAvatar } from '../ItemAvatar';
import { NudgeRow } from '../nudge/NudgeRow';
import { getItemNudges } from '../nudge/nudges';
import { WarningBadges } from '../WarningBadges';

export function ItemCheckRow({ check: { item, warnings } }: { check: ItemCheck }) {
  const { t } = useTranslation();
  const actions = useEditorActions();
  const northBearing = useEditor((state) => state.details.northBearing);
  const isSelected = useEditor((state) => state.selectedItemId === item.id);
  const name = getItemName(item, t);
  const title = item.locked ? `${name} · ${t('panels.inspector.locked')}` : name;
  const position = formatPosition(item, t);
  const warningTexts = warnings.map((warning) => formatWarning(warning, t));
  useChangeAnnouncement([position, ...warningTexts], isSelected);

  return (
    <NudgeRow
      label={[title, ...warningTexts].join(', ')}
      hint={position}
      isSelected={isSelected}
      nudges={item.locked ? [] : getItemNudges(item, actions, t)}
      onSelect={() => actions.selectItem(item.id)}
      action={
        isSelected && (
          <IconButton
            label={t('common.edit')}
            icon={Pencil}
            color="primary"
            onPress={actions.closeSheet}
            className="mt-1.5"
          />
        )
      }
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
    </NudgeRow>
  );
}
