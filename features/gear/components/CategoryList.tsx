import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { CardTitle, useDoubleTapGuard } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { cn } from '~/lib/theme/cn';

import type { GearCategory } from '../model/gearItem';
import { sortByCategoryAndName } from '../util/sortGear';

interface CategorizedItem {
  id: string;
  name: string;
  category: GearCategory;
}

interface CardSegmentProps<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  renderRow: (item: Item) => ReactNode;
}

/** One row and its slice of the category's card, so that a long card is virtualized too. */
function CardSegment<Item extends CategorizedItem>({
  item,
  isFirst,
  isLast,
  renderRow,
}: CardSegmentProps<Item>) {
  const { t } = useTranslation();
  return (
    <View
      className={cn(
        'border-x border-border bg-card',
        isFirst && 'rounded-t-card border-t',
        isLast && 'mb-3 rounded-b-card border-b pb-3',
      )}
    >
      {isFirst && (
        <CardTitle title={t(`gear.categories.${item.category}`)} className="px-card pb-1 pt-4" />
      )}
      {renderRow(item)}
    </View>
  );
}

const MemoizedCardSegment = memo(CardSegment) as typeof CardSegment;

interface CategoryListProps<Item> {
  items: readonly Item[];
  /** While its identity is stable, only the rows of changed items re-render. */
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyContent?: ReactElement;
  bottomPaddingPx?: number;
}

/** A virtualized list with one card per gear category, each sorted by name. */
export function CategoryList<Item extends CategorizedItem>({
  items,
  renderRow,
  header,
  footer,
  emptyContent,
  bottomPaddingPx = 0,
}: CategoryListProps<Item>) {
  const { language } = useTranslation();
  useDoubleTapGuard(items.length);
  const sortedItems = sortByCategoryAndName(items, language);
  return (
    <FlatList
      data={sortedItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <MemoizedCardSegment
          item={item}
          isFirst={sortedItems[index - 1]?.category !== item.category}
          isLast={sortedItems[index + 1]?.category !== item.category}
          renderRow={renderRow}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={{ paddingBottom: bottomPaddingPx }}>{footer}</View>}
      ListEmptyComponent={emptyContent}
      initialNumToRender={14}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-gutter"
    />
  );
}
