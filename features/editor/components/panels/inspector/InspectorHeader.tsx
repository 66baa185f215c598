import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Copy from 'lucide-react-native/icons/copy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { compactFontScale, Icon, IconButton, recordOpener, Text } from '~/components/ui';
import type { PlacedItem } from '~/features/plan';
import { useChangeAnnouncement, useInitialFocus } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemName } from '~/lib/items/itemName';

import { useEditor, useEditorActions } from '../../../hooks/useEditor';
import { usePlacementPress } from '../../../hooks/usePlacementPress';
import { describeItem } from '../../../util/itemDescriptions';
import { ItemAvatar } from '../ItemAvatar';
import { LabelDialog } from './LabelDialog';

interface InspectorHeaderProps {
  item: PlacedItem;
  /** Replaces the item's picture with a back button. */
  onBack?: () => void;
}

export function InspectorHeader({ item, onBack }: InspectorHeaderProps) {
  const { t } = useTranslation();
  const { deleteItem, duplicateItem, updateItem } = useEditorActions();
  const northBearing = useEditor((state) => state.details.northBearing);
  const [isRenaming, setIsRenaming] = useState(false);
  const handleDuplicatePress = usePlacementPress(item.kind, () => duplicateItem(item.id));
  const name = getItemName(item, t);
  const description = describeItem(item, northBearing, t);
  const nameRef = useInitialFocus<View>();
  useChangeAnnouncement([name, description]);

  return (
    <View className="-mr-2 flex-row items-center">
      {onBack && (
        <IconButton
          label={t('panels.inspector.closeOptions')}
          icon={ChevronLeft}
          variant="secondary"
          onPress={onBack}
          className="mr-3"
        />
      )}
      <Pressable
        ref={nameRef}
        role="button"
        aria-label={t('panels.inspector.rename', { name })}
        accessibilityHint={description}
        onPress={(event) => {
          recordOpener(event);
          setIsRenaming(true);
        }}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        {!onBack && <ItemAvatar item={item} />}
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text
              variant="subheading"
              maxFontSizeMultiplier={compactFontScale}
              numberOfLines={1}
              className="shrink"
            >
              {name}
            </Text>
            <Icon icon={Pencil} size={13} color="mutedForeground" />
          </View>
          <Text
            variant="secondary"
            color="mutedForeground"
            numberOfLines={2}
            maxFontSizeMultiplier={compactFontScale}
          >
            {description}
          </Text>
        </View>
      </Pressable>
      {item.locked && (
        <IconButton
          label={t('panels.inspector.unlock')}
          icon={LockKeyhole}
          variant="secondary"
          onPress={() => updateItem(item.id, { locked: undefined })}
        />
      )}
      <IconButton
        label={t('common.duplicate')}
        icon={Copy}
        color="mutedForeground"
        onPress={handleDuplicatePress}
      />
      <IconButton
        label={t('common.delete')}
        icon={Trash}
        color="destructive"
        onPress={() => deleteItem(item.id)}
      />
      {isRenaming && <LabelDialog item={item} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}
