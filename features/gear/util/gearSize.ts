import type { Formatter } from '~/lib/formatter';

import type { GearItem } from '../model/gearItem';
import { getGearTemplate } from './gearTemplate';

export function hasFootprint(gearItem: GearItem): boolean {
  return gearItem.widthM !== undefined;
}

/** The sizes that the user entered, such as "3 × 4 m · 1.8 m high". Empty without any. */
export function formatGearSize(
  gearItem: GearItem,
  { t, formatLength, formatSize }: Formatter,
): string {
  const { heightM } = gearItem;
  return [
    hasFootprint(gearItem) && formatSize(getGearTemplate(gearItem)),
    heightM !== undefined && t('gear.heightValue', { height: formatLength(heightM) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
