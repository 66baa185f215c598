import List from 'lucide-react-native/icons/list';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';

import { Card, SwitchRow } from '~/components/ui';
import { useSetting, useUpdateSettings } from '~/features/settings';
import { useTranslation } from '~/hooks/useTranslation';

import type { UnavailableReasons } from '../util/imageContent';

const rows = [
  { option: 'showWind', icon: Wind },
  { option: 'showSun', icon: Sun },
  { option: 'showLegend', icon: List },
] as const;

/** An option with nothing to show is shown as off, with the reason. Its stored value is kept. */
export function ShareOptionsCard({
  unavailableReasons,
}: {
  unavailableReasons: UnavailableReasons;
}) {
  const { t } = useTranslation();
  const shareOptions = useSetting('shareOptions');
  const updateSettings = useUpdateSettings();
  return (
    <Card className="py-2">
      {rows.map(({ option, icon }) => (
        <SwitchRow
          key={option}
          icon={icon}
          label={t(`share.options.${option}`)}
          description={
            unavailableReasons[option] && t(`share.unavailable.${unavailableReasons[option]}`)
          }
          disabled={unavailableReasons[option] !== undefined}
          value={!unavailableReasons[option] && shareOptions[option]}
          onChange={(value) =>
            updateSettings({ shareOptions: { ...shareOptions, [option]: value } })
          }
        />
      ))}
    </Card>
  );
}
