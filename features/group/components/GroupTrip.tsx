import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { Button, EmptyState, IconBadge, SegmentedControl } from '~/components/ui';
import {
  createHousehold,
  getHouseholds,
  type Household,
  type PlanWithItems,
} from '~/features/plan';
import { useServices } from '~/hooks/useServices';
import { useTranslation } from '~/hooks/useTranslation';

import { GroupGearList } from './GroupGearList';
import { HouseholdDialog } from './HouseholdDialog';
import { HouseholdList } from './HouseholdList';

const tabs = ['households', 'gear'] as const;

/** A plan's households and its group gear, for the body of a `StackScreen`. */
export function GroupTrip({ plan, items }: PlanWithItems) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const households = getHouseholds(plan);
  const [tab, setTab] = useState<(typeof tabs)[number]>('households');
  const [editedHousehold, setEditedHousehold] = useState<Household | null>(null);

  function addHousehold() {
    setEditedHousehold(createHousehold(households, generateId()));
  }

  function renderTab() {
    if (tab === 'gear') return <GroupGearList plan={plan} items={items} />;
    if (households.length > 0) {
      return (
        <HouseholdList plan={plan} items={items} onEdit={setEditedHousehold} onAdd={addHousehold} />
      );
    }
    return (
      <EmptyState
        illustration={<IconBadge icon={Users} isLarge />}
        title={t('group.empty.title')}
        message={t('group.empty.message')}
      >
        <Button label={t('group.household.add')} icon={Plus} onPress={addHousehold} />
      </EmptyState>
    );
  }

  return (
    <>
      {(households.length > 0 || plan.groupGear) && (
        <SegmentedControl
          label={t('group.title')}
          options={tabs.map((value) => ({ value, label: t(`group.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
          className="mx-gutter mb-2"
        />
      )}
      {renderTab()}
      {editedHousehold && (
        <HouseholdDialog
          plan={plan}
          household={editedHousehold}
          onClose={() => setEditedHousehold(null)}
        />
      )}
    </>
  );
}
