import type { PlacedItem } from '~/features/plan/model/placedItem';
import { getGuyLines } from '~/features/plan/util/clearances';
import { doesFootprintOverlapPolygon, doFootprintsOverlap } from '~/lib/geometry/overlap';
import { isPointInOrOnPolygon } from '~/lib/geometry/polygon';

import type {
  LayoutConditions,
  LayoutSite,
  WarningSeverity,
  WarningType,
} from '../model/layoutWarning';
import type { ItemGeometry } from './itemGeometry';
import { fireWindLimitMs, getWindAlignment, hasWindWarning } from './wind';

export interface RuleContext extends LayoutConditions {
  site: LayoutSite;
  isOutside: (item: PlacedItem) => boolean;
  doOverlap: (first: PlacedItem, second: PlacedItem) => boolean;
}

interface RuleBase {
  severity: WarningSeverity;
  /** Positions and rotations decide the rule, so no suggestion may add its warning. */
  isPlacement: boolean;
}

interface ItemRule extends RuleBase {
  checkItem: (subject: ItemGeometry, context: RuleContext) => boolean;
}

interface PairRule extends RuleBase {
  /** Both orders of a pair are one warning, which belongs to both items. */
  isSymmetric?: true;
  checkPair: (subject: ItemGeometry, other: ItemGeometry, context: RuleContext) => boolean;
}

function getPeakWindSpeed({ site, peak }: RuleContext): number {
  return Math.max(peak?.windSpeedMs ?? 0, site.wind?.speedMs ?? 0);
}

function isIntoWind({ item }: ItemGeometry, { site }: RuleContext): boolean {
  return getWindAlignment(item, site.wind, site.northBearing) === 'intoWind';
}

/** Decides every warning. A check returns true when its subject gets the warning. */
export const layoutRules: Record<WarningType, ItemRule | PairRule> = {
  outsideSite: {
    severity: 'danger',
    isPlacement: true,
    checkItem: ({ item }, { isOutside }) => isOutside(item),
  },
  nearFire: {
    severity: 'danger',
    isPlacement: true,
    checkPair: ({ item, traits }, { fireClearance }) =>
      fireClearance !== undefined &&
      (traits.isShelter || traits.isVehicle) &&
      doFootprintsOverlap(fireClearance, item),
  },
  windyFire: {
    severity: 'danger',
    isPlacement: false,
    checkItem: ({ traits }, context) =>
      traits.isFire && getPeakWindSpeed(context) >= fireWindLimitMs,
  },
  overlap: {
    severity: 'caution',
    isPlacement: true,
    isSymmetric: true,
    checkPair: ({ item }, other, { doOverlap }) => doOverlap(item, other.item),
  },
  onRoad: {
    severity: 'caution',
    isPlacement: true,
    checkPair: ({ item, traits }, other) =>
      other.traits.isRoad &&
      (traits.isShelter || traits.isFire || traits.isLivingArea) &&
      doFootprintsOverlap(item, other.item),
  },
  onLivingArea: {
    severity: 'caution',
    isPlacement: true,
    checkPair: ({ item, traits }, other) =>
      other.traits.isLivingArea &&
      (traits.hasDoor || traits.isVehicle) &&
      doFootprintsOverlap(item, other.item),
  },
  doorBlocked: {
    severity: 'caution',
    isPlacement: true,
    // Two items that overlap have the `overlap` warning only.
    checkPair: ({ item, doorway }, other, { doOverlap }) =>
      doorway !== undefined &&
      other.traits.blocksDoor &&
      doFootprintsOverlap(doorway, other.occupied) &&
      !doOverlap(item, other.item),
  },
  onWetGround: {
    severity: 'caution',
    isPlacement: true,
    checkPair: ({ item, traits }, other) =>
      other.traits.isWetGround &&
      (traits.hasDoor || traits.isLivingArea) &&
      doFootprintsOverlap(item, other.item),
  },
  inSmoke: {
    severity: 'caution',
    isPlacement: true,
    checkPair: ({ item, traits }, { smoke }) =>
      smoke !== undefined && traits.isShelter && doesFootprintOverlapPolygon(item, smoke),
  },
  strongWind: {
    severity: 'caution',
    isPlacement: false,
    checkItem: ({ traits }, context) =>
      traits.isShelter && hasWindWarning(getPeakWindSpeed(context)),
  },
  doorIntoWind: {
    severity: 'caution',
    isPlacement: true,
    checkItem: (subject, context) => subject.traits.hasDoor && isIntoWind(subject, context),
  },
  openSideIntoWind: {
    severity: 'caution',
    isPlacement: true,
    checkItem: (subject, context) => subject.traits.isRoof && isIntoWind(subject, context),
  },
  westernSun: {
    severity: 'caution',
    isPlacement: false,
    checkItem: ({ item }, { westernSun = [] }) =>
      westernSun.some(({ itemId }) => itemId === item.id),
  },
  pegsOutside: {
    severity: 'caution',
    isPlacement: true,
    // `outsideSite` covers the pegs of an item that is itself outside.
    checkItem: ({ item }, { site: { outline }, isOutside }) =>
      outline.length > 0 &&
      getGuyLines(item).some(({ end }) => !isPointInOrOnPolygon(end, outline)) &&
      !isOutside(item),
  },
};

const ruleEntries = (Object.keys(layoutRules) as WarningType[]).map((type) => ({
  type,
  ...layoutRules[type],
}));

export const itemRules = ruleEntries.filter((rule) => 'checkItem' in rule);
export const pairRules = ruleEntries.filter((rule) => 'checkPair' in rule);
