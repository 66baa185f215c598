import type { ReactElement } from 'react';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';

import { compactFontScale, Text } from '~/components/ui';
import { ItemPreview } from '~/features/scene';
import { useTranslation } from '~/hooks/useTranslation';
import { formatFootprintSize } from '~/lib/format';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import { getItemName } from '~/lib/items/itemName';

import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { usePlacementPress } from '../../../hooks/usePlacementPress';

const previewSizePx = 40;
/** The height of two rows of tiles at the default font scale. */
const gridHeightPx = 204;

interface TemplateTileProps {
  template: ItemTemplate;
  columnCount: number;
  onPress: (template: ItemTemplate) => void;
}

function TemplateTile({ template, columnCount, onPress }: TemplateTileProps) {
  const { t } = useTranslation();
  const name = getItemName(template, t);
  const size = formatFootprintSize(template);
  const handlePress = usePlacementPress(template.kind, () => onPress(template));
  return (
    <View className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
      <Pressable
        role="button"
        aria-label={name}
        accessibilityHint={size}
        onPress={handlePress}
        className="grow items-center rounded-tile bg-background px-0.5 py-2 active:bg-accent"
      >
        <ItemPreview template={template} sizePx={previewSizePx} />
        <View className="grow justify-center pt-1">
          <Text
            variant="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={compactFontScale}
            className="text-center font-semibold leading-4"
          >
            {name}
          </Text>
        </View>
        <Text
          variant="caption"
          color="mutedForeground"
          maxFontSizeMultiplier={compactFontScale}
          className="text-center font-normal"
        >
          {size}
        </Text>
      </Pressable>
    </View>
  );
}

interface TemplateGridProps {
  templates: readonly ItemTemplate[];
  onPress: (template: ItemTemplate) => void;
  emptyState?: ReactElement;
  footer?: ReactElement;
}

/** Has the same height for any number of templates, so that a change of tab keeps the view still. */
export function TemplateGrid({ templates, onPress, emptyState, footer }: TemplateGridProps) {
  const { fontScale } = useWindowDimensions();
  const columnCount = useIsNarrow() ? 3 : 4;
  return (
    <FlatList
      // A list cannot change its number of columns.
      key={columnCount}
      data={templates}
      numColumns={columnCount}
      initialNumToRender={5}
      keyExtractor={({ gearId, variant, kind }) => gearId ?? variant ?? kind}
      renderItem={({ item }) => (
        <TemplateTile template={item} columnCount={columnCount} onPress={onPress} />
      )}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      style={{ height: gridHeightPx * Math.min(fontScale, compactFontScale) }}
      contentContainerClassName="grow px-[15px] pb-2"
    />
  );
}
