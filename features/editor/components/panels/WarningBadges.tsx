import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Flame from 'lucide-react-native/icons/flame';
import Layers from 'lucide-react-native/icons/layers-2';
import Sunset from 'lucide-react-native/icons/sunset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { Badge, type Tone } from '~/components/ui';
import { useTranslation } from '~/hooks/useTranslation';

import { formatWarning } from '../../util/itemDescriptions';
import type { LayoutWarning, WarningType } from '../../util/layoutWarnings';

const appearances: Record<WarningType, { icon: LucideIcon; tone: Tone }> = {
  outsideSite: { icon: TriangleAlert, tone: 'destructive' },
  nearFire: { icon: Flame, tone: 'destructive' },
  windyFire: { icon: Flame, tone: 'destructive' },
  overlap: { icon: Layers, tone: 'warning' },
  inSmoke: { icon: CloudFog, tone: 'warning' },
  doorIntoWind: { icon: Wind, tone: 'warning' },
  openSideIntoWind: { icon: Wind, tone: 'warning' },
  westernSun: { icon: Sunset, tone: 'warning' },
  pegsOutside: { icon: Anchor, tone: 'mutedForeground' },
};

export function WarningBadges({ warnings }: { warnings: readonly LayoutWarning[] }) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {warnings.map((warning) => (
        <Badge
          key={warning.type}
          label={formatWarning(warning, t)}
          {...appearances[warning.type]}
          className="max-w-full"
        />
      ))}
    </View>
  );
}
