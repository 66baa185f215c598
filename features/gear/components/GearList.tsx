import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionMenu, Button, EmptyState, Fab, IconBadge, SearchField } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';
import { matchesSearch } from '~/lib/text';

import type { GearItem } from '../model/gearItem';
import { CategoryList } from './CategoryList';
import { GearRow, type RenderGearIcon } from './GearRow';

interface GearListProps {
  gearItems: readonly GearItem[];
  renderIcon: RenderGearIcon;
  onAdd: () => void;
  onEdit: (gearItem: GearItem) => void;
  onDelete: (gearItem: GearItem) => void;
}

const fabClearancePx = 84;

export function GearList({ gearItems, renderIcon, onAdd, onEdit, onDelete }: GearListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [menuItem, setMenuItem] = useState<GearItem | null>(null);
  const [previousItems, setPreviousItems] = useState(gearItems);
  const isMatch = ({ name, category, notes }: GearItem) =>
    matchesSearch(query, [name, t(`gear.categories.${category}`), notes]);
  const matchingItems = query === '' ? gearItems : gearItems.filter(isMatch);

  // The search must not hide a new item. One item becomes the query, which shows it without scrolling.
  if (gearItems !== previousItems) {
    const previousIds = new Set(previousItems.map(({ id }) => id));
    const newItems = gearItems.filter(({ id }) => !previousIds.has(id));
    const [onlyItem] = newItems.length === 1 ? newItems : [];
    if (!newItems.every(isMatch)) setQuery(onlyItem?.name ?? '');
    setPreviousItems(gearItems);
  }

  return (
    <>
      <View className="px-gutter pb-3 pt-1">
        <SearchField label={t('gear.search')} value={query} onChange={setQuery} />
      </View>
      {matchingItems.length === 0 ? (
        <EmptyState
          illustration={<IconBadge icon={SearchX} isLarge />}
          title={t('gear.noMatches.title')}
          message={t('gear.noMatches.message')}
        >
          <Button label={t('gear.add')} icon={Plus} onPress={onAdd} />
          <Button
            label={t('gear.noMatches.action')}
            variant="secondary"
            onPress={() => setQuery('')}
          />
        </EmptyState>
      ) : (
        <CategoryList
          items={matchingItems}
          bottomPaddingPx={fabClearancePx}
          renderRow={(gearItem) => (
            <GearRow
              gearItem={gearItem}
              renderIcon={renderIcon}
              onEdit={() => onEdit(gearItem)}
              onOpenMenu={() => setMenuItem(gearItem)}
              onDelete={() => onDelete(gearItem)}
            />
          )}
        />
      )}
      {matchingItems.length > 0 && <Fab label={t('gear.add')} onPress={onAdd} />}
      {menuItem && (
        <ActionMenu
          title={menuItem.name}
          onClose={() => setMenuItem(null)}
          actions={[
            { label: t('common.edit'), icon: Pencil, onPress: () => onEdit(menuItem) },
            {
              label: t('common.delete'),
              description: t('gear.deleteHint'),
              icon: Trash,
              tone: 'destructive',
              onPress: () => onDelete(menuItem),
            },
          ]}
        />
      )}
    </>
  );
}
