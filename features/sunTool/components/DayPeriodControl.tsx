import { SegmentedControl } from '~/components/ui';
import { dayPeriods } from '~/features/sun';
import { useTranslation } from '~/hooks/useTranslation';

import { useSunDay } from '../hooks/useSunDay';

export function DayPeriodControl() {
  const { t } = useTranslation();
  const { dayPeriod, setDayPeriod } = useSunDay();
  return (
    <SegmentedControl
      label={t('sun.shadeMap.period')}
      options={dayPeriods.map((value) => ({ value, label: t(`sun.shadeMap.periods.${value}`) }))}
      value={dayPeriod}
      onChange={setDayPeriod}
    />
  );
}
