import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import Trees from 'lucide-react-native/icons/trees';
import { useState } from 'react';
import {
  FlatList,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';

import { compactFontScale, Icon, recordOpener, SegmentedControl, Text } from '~/components/ui';
import {
  gearRecordType,
  getGearTemplate,
  isPlaceable,
  sortByCategoryAndName,
} from '~/features/gear';
import type { PlacedItem, Plan } from '~/features/plan';
import { ItemPreview } from '~/features/scene';
import { useRecords } from '~/hooks/useDatabase';
import { useFormatter } from '~/hooks/useFormatter';
import { useTranslation } from '~/hooks/useTranslation';
import type { ItemTemplate } from '~/lib/items/itemKinds';
import { getItemName } from '~/lib/items/itemName';
import { getItemTraits } from '~/lib/items/itemTraits';
import { basicTemplates, getPaletteTemplates, paletteGroups } from '~/lib/items/palette';

import { usePlacementPress } from '../hooks/usePlacementPress';
import { TreeRowDialog } from './TreeRowDialog';

const groups = [...paletteGroups, 'gear'] as const;
const previewSizePx = 34;
/** In a narrower window the groups extend into the sheet's gutters, so that all of them show. */
const minGutterWidthPx = 360;

interface TileProps {
  name: string;
  caption: string;
  template?: ItemTemplate;
  icon?: LucideIcon;
  onPress: (event: GestureResponderEvent) => void;
}

function Tile({ name, caption, template, icon, onPress }: TileProps) {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: compactFontScale };
  return (
    <Pressable
      role="button"
      aria-label={name}
      accessibilityHint={caption}
      onPress={(event) => {
        recordOpener(event);
        onPress(event);
      }}
      className="min-w-[76px] max-w-[168px] items-center rounded-tile bg-background px-2.5 py-1.5 active:bg-accent"
    >
      <View className="mb-0.5 justify-center" style={{ height: previewSizePx }}>
        {template && <ItemPreview template={template} sizePx={previewSizePx} />}
        {icon && <Icon icon={icon} color="primary" size={26} />}
      </View>
      <Text variant="secondary" {...textProps} className="font-semibold">
        {name}
      </Text>
      <Text variant="caption" color="mutedForeground" {...textProps} className="font-normal">
        {caption}
      </Text>
    </Pressable>
  );
}

function TemplateTile({
  template,
  onPlace,
}: { template: ItemTemplate } & Pick<PaletteProps, 'onPlace'>) {
  const { t, formatSize } = useFormatter();
  const handlePress = usePlacementPress(template, () => onPlace(template));
  const { hasShapeChoice, isLivingArea } = getItemTraits(template);
  const isPlainShape = hasShapeChoice && !isLivingArea && !template.label;
  const name = isPlainShape ? t(`items.shapes.${template.shape}`) : getItemName(template, t);
  return (
    <Tile name={name} caption={formatSize(template)} template={template} onPress={handlePress} />
  );
}

interface PaletteProps {
  plan: Plan;
  onPlace: (template: ItemTemplate) => void;
  /** For items that already have their positions. */
  onPlaceItems: (items: PlacedItem[]) => void;
  onAddGear: () => void;
}

/**
 * A choice of group above one row of tiles. A tap places the tile's template. Until a group is
 * chosen the row has one tile of each kind, so that a first plan needs no choice of group.
 */
export function Palette({ plan, onPlace, onPlaceItems, onAddGear }: PaletteProps) {
  const { t, language } = useTranslation();
  const [group, setGroup] = useState<(typeof groups)[number]>();
  const { width } = useWindowDimensions();
  const library = useRecords(gearRecordType);
  const [isRowDialogOpen, setIsRowDialogOpen] = useState(false);

  function getTemplates(): ItemTemplate[] {
    if (!group) return basicTemplates;
    if (group !== 'gear') return getPaletteTemplates(group);
    return sortByCategoryAndName(library.filter(isPlaceable), language).map(getGearTemplate);
  }

  const tiles = getTemplates().map((template, index) => (
    <TemplateTile key={template.gearId ?? index} template={template} onPlace={onPlace} />
  ));
  if (group === 'site') {
    const [name, caption] = [t('palette.treeRow.title'), t('palette.treeRow.caption')];
    tiles.splice(
      1,
      0,
      <Tile
        key="row"
        {...{ name, caption }}
        icon={Trees}
        onPress={() => setIsRowDialogOpen(true)}
      />,
    );
  } else if (group === 'gear') {
    const [name, caption] = [t('palette.addGear'), t('palette.addGearCaption')];
    tiles.push(<Tile key="add" {...{ name, caption }} icon={Plus} onPress={onAddGear} />);
  }

  return (
    <>
      {/* Scrolls when large text makes the groups wider than the screen. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={width < minGutterWidthPx ? 'grow px-2' : 'grow px-card'}
      >
        <SegmentedControl
          label={t('palette.title')}
          options={groups.map((value) => ({ value, label: t(`palette.groups.${value}`) }))}
          value={group}
          hasInitialFocus
          onChange={setGroup}
          className="grow"
        />
      </ScrollView>
      <FlatList
        key={group}
        horizontal
        data={tiles}
        renderItem={({ item }) => item}
        initialNumToRender={12}
        maxToRenderPerBatch={4}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        className="shrink-0 grow-0"
        contentContainerClassName="gap-1.5 px-card"
      />
      {isRowDialogOpen && (
        <TreeRowDialog
          plan={plan}
          onSubmit={onPlaceItems}
          onClose={() => setIsRowDialogOpen(false)}
        />
      )}
    </>
  );
}
