import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudMoonRain from 'lucide-react-native/icons/cloud-moon-rain';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Thermometer from 'lucide-react-native/icons/thermometer';

import { Icon } from '~/components/ui';
import type { ColorToken } from '~/lib/theme/tokens';

import { parseSymbol, type Condition } from '../util/parseSymbol';

const appearances: Record<
  Condition,
  { icon: LucideIcon; nightIcon?: LucideIcon; color: ColorToken }
> = {
  clearsky: { icon: Sun, nightIcon: MoonStar, color: 'sun' },
  fair: { icon: SunMedium, nightIcon: Moon, color: 'sun' },
  partlycloudy: { icon: CloudSun, nightIcon: CloudMoon, color: 'sun' },
  cloudy: { icon: Cloud, color: 'mutedForeground' },
  fog: { icon: CloudFog, color: 'mutedForeground' },
  lightrain: { icon: CloudDrizzle, color: 'wind' },
  rain: { icon: CloudRain, color: 'wind' },
  heavyrain: { icon: CloudRainWind, color: 'wind' },
  showers: { icon: CloudSunRain, nightIcon: CloudMoonRain, color: 'wind' },
  sleet: { icon: CloudHail, color: 'wind' },
  snow: { icon: CloudSnow, color: 'wind' },
  thunder: { icon: CloudLightning, color: 'warning' },
  unknown: { icon: Thermometer, color: 'mutedForeground' },
};

export function ConditionIcon({ symbol, size = 22 }: { symbol: string; size?: number }) {
  const { condition, isNight } = parseSymbol(symbol);
  const { icon, nightIcon = icon, color } = appearances[condition];
  return (
    <Icon
      icon={isNight ? nightIcon : icon}
      color={isNight && color === 'sun' ? 'mutedForeground' : color}
      size={size}
    />
  );
}
