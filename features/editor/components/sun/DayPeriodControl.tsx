import { SegmentedControl } from '~/components/ui';
import { dayPeriods } from '~/features/sun';
import { useTranslation } from '~/hooks/useTranslation';

import { useEditor, useEditorActions } from '../../hooks/useEditor';

export function DayPeriodControl() {
  const { t } = useTranslation();
  const { setDayPeriod } = useEditorActions();
  const dayPeriod = useEditor((state) => state.dayPeriod);
  return (
    <SegmentedControl
      label={t('sun.shadeMap.period')}
      options={dayPeriods.map((value) => ({ value, label: t(`sun.shadeMap.periods.${value}`) }))}
      value={dayPeriod}
      onChange={setDayPeriod}
    />
  );
}
