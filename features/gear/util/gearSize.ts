import { formatFootprintSize } from '~/lib/format';
import type { Translate } from '~/lib/i18n/translator';
import { roundTo } from '~/lib/math';

import type { GearItem } from '../model/gearItem';
import { getGearTemplate } from './gearTemplate';

export function hasFootprint(gearItem: GearItem): boolean {
  return gearItem.widthM !== undefined;
}

/** The sizes that the user entered, such as "3 × 4 m · 1.8 m high". Empty without any. */
export function formatGearSize(gearItem: GearItem, t: Translate): string {
  const { heightM } = gearItem;
  return [
    hasFootprint(gearItem) && formatFootprintSize(getGearTemplate(gearItem)),
    heightM !== undefined && t('gear.heightValue', { height: roundTo(heightM, 2) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
