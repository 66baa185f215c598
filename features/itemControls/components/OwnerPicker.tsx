import { findHousehold, getHouseholds, type Household } from '~/features/plan';
import { useTranslation } from '~/hooks/useTranslation';
import { getItemTraits } from '~/lib/items/itemTraits';

import { ColorPicker } from './ColorPicker';
import { HouseholdPicker } from './HouseholdPicker';
import type { ItemControlProps } from './itemControlProps';

interface OwnerPickerProps extends ItemControlProps {
  households: Household[] | undefined;
}

/** Whose the item is: a household where the plan has any, or else only a colour. */
export function OwnerPicker({ item, households = [], onChange }: OwnerPickerProps) {
  const { t } = useTranslation();
  const household = findHousehold(households, item.householdId);
  return (
    <>
      {households.length > 0 && (
        <HouseholdPicker
          label={t('group.household.label')}
          households={getHouseholds({ households })}
          value={household}
          noneLabel={t('group.household.none')}
          onChange={(householdId) => onChange(item.id, { householdId })}
        />
      )}
      {!household && (!getItemTraits(item).isScenery || item.color) && (
        <ColorPicker value={item.color} onChange={(color) => onChange(item.id, { color })} />
      )}
    </>
  );
}
