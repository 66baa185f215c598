import { Card } from '~/components/ui';
import { HouseholdPicker } from '~/features/itemControls';
import { findHousehold, getHouseholds, type Plan } from '~/features/plan';
import { useChangeAnnouncement } from '~/hooks/useScreenReader';
import { useTranslation } from '~/hooks/useTranslation';

import { formatRows, getMyShare } from '../util/groupGear';

interface MyHouseholdCardProps {
  plan: Plan;
  onChange: (householdId: string | undefined) => void;
}

/** Chooses `plan.myHouseholdId` before an import, and says what the checklist will start with. */
export function MyHouseholdCard({ plan, onChange }: MyHouseholdCardProps) {
  const { t } = useTranslation();
  const household = findHousehold(plan.households, plan.myHouseholdId);
  const gear = formatRows(getMyShare(plan), t);
  const shareText = gear ? t('group.import.share', { gear }) : t('group.import.noShare');
  const hint = household ? shareText : t('group.import.hint');
  useChangeAnnouncement([hint]);
  return (
    <Card>
      <HouseholdPicker
        label={t('group.import.question')}
        hint={hint}
        households={getHouseholds(plan)}
        value={household}
        noneLabel={t('group.import.none')}
        onChange={onChange}
      />
    </Card>
  );
}
