import type { Plan } from '~/features/plan';
import type { ItemSpecification } from '~/features/scene/util/arrangeItems';

import { createRidgeGroup, getHouseholdId } from './group';
import { getSampleId } from './sampleId';

export type Localize = (english: string, chinese: string) => string;

export type SampleLayout = Pick<
  Plan,
  | 'siteName'
  | 'lat'
  | 'lon'
  | 'northBearing'
  | 'outline'
  | 'wind'
  | 'nightCount'
  | 'horizonDeg'
  | 'households'
  | 'myHouseholdId'
  | 'groupGear'
> & {
  items: ItemSpecification[];
};

function createOutline(...vertices: [x: number, y: number][]) {
  return vertices.map(([x, y]) => ({ x, y }));
}

/** Three households around a shared tarp. */
export function createLakesideLayout(localize: Localize): SampleLayout {
  return {
    siteName: localize('Lakeside B3', '湖畔 B3'),
    lat: 23.8659,
    lon: 120.9155,
    northBearing: 0,
    outline: createOutline(
      [1, 1],
      [9.5, 0],
      [15, 2.5],
      [15.5, 11.5],
      [12.5, 16],
      [1.5, 15.5],
      [0, 8],
    ),
    wind: { source: 'manual', fromDeg: 45, speedMs: 4 },
    items: [
      { kind: 'zone', x: 7.3, y: 7.9, width: 5, length: 4.2 },
      {
        kind: 'tent',
        x: 4,
        y: 3.3,
        rotation: 345,
        label: localize('Lin family', '林家'),
        color: 'orange',
        gearId: getSampleId('gear-tent'),
      },
      { variant: 'bellTent', x: 12.2, y: 4.8, rotation: 55 },
      {
        variant: 'tunnelTent',
        x: 10.8,
        y: 12.6,
        width: 2.8,
        length: 4.6,
        rotation: 105,
        label: localize('Chen family', '陳家'),
        color: 'blue',
      },
      { kind: 'car', x: 4.2, y: 13.6, rotation: 92 },
      { kind: 'table', x: 7.2, y: 7.9, width: 1.6, length: 0.8 },
      { kind: 'chair', x: 6.7, y: 6.85 },
      { kind: 'chair', x: 7.7, y: 6.85 },
      { kind: 'chair', x: 6.7, y: 8.95, rotation: 180 },
      { kind: 'chair', x: 7.7, y: 8.95, rotation: 180 },
      { kind: 'chair', x: 8.9, y: 7.9, rotation: 90 },
      { variant: 'cooler', x: 5.5, y: 7.2, rotation: 90 },
      { kind: 'tarp', x: 6.1, y: 7.9, width: 4.4, length: 4.4, gearId: getSampleId('gear-tarp') },
      { kind: 'shade', x: -0.6, y: 5.2 },
      { kind: 'shade', x: -0.4, y: 10.4, width: 3.4, length: 3.4, heightM: 7 },
      { kind: 'shade', x: 15.4, y: 0.6, width: 3.8, length: 3.8 },
      { kind: 'shade', x: 15.8, y: 15, width: 3.2, length: 3.2, heightM: 6 },
    ],
  };
}

/** One person with a tarp. */
export function createCoastLayout(localize: Localize): SampleLayout {
  return {
    siteName: localize('Dune terrace', '沙丘平台'),
    lat: 22.0025,
    lon: 120.7441,
    northBearing: 20,
    outline: createOutline([0, 0], [10, 0], [10, 8], [0, 8]),
    items: [
      { variant: 'domeTent2', x: 2, y: 4.2, rotation: 340, guyLineMarginM: 0.5 },
      { kind: 'table', x: 6.7, y: 4.7, rotation: 10, width: 0.9, length: 0.6 },
      { kind: 'chair', x: 6.85, y: 3.8, rotation: 10 },
      { variant: 'hexaTarp', x: 6.4, y: 4, rotation: 10, guyLineMarginM: 0.8 },
      { kind: 'shade', x: 10.2, y: -0.2, width: 3.2, length: 3.2, heightM: 6 },
    ],
  };
}

/** Three households for two nights, on a concave pitch with a ridge to its east. */
export function createRidgeLayout(localize: Localize): SampleLayout {
  return {
    siteName: localize('Cedar A1', '杉嶺 A1'),
    lat: 24.6012,
    lon: 121.1348,
    nightCount: 2,
    horizonDeg: [8, 14, 22, 30, 34, 31, 24, 15, 8, 4, 3, 3, 4, 4, 5, 6],
    ...createRidgeGroup(localize),
    northBearing: 0,
    outline: createOutline([0, 0], [11, 0], [11.5, 5.5], [16, 6], [16, 14], [3, 15], [0, 11]),
    items: [
      { kind: 'zone', x: 5.4, y: 10.8, width: 4.4, length: 4 },
      {
        variant: 'largeBellTent',
        x: 3.2,
        y: 3.3,
        rotation: 330,
        householdId: getHouseholdId(1),
      },
      {
        variant: 'vestibuleTent',
        x: 8.6,
        y: 3.2,
        rotation: 5,
        householdId: getHouseholdId(2),
      },
      { variant: 'domeTent2', x: 1.9, y: 7.4, rotation: 0, householdId: getHouseholdId(3) },
      { kind: 'table', x: 5.3, y: 11 },
      { kind: 'chair', x: 4.9, y: 11.9, rotation: 180 },
      { kind: 'chair', x: 5.7, y: 11.9, rotation: 180 },
      { variant: 'kitchenStand', x: 4.6, y: 9.8 },
      { variant: 'canopy', x: 4.9, y: 10.8 },
      { variant: 'firePit', x: 10.4, y: 10.6, width: 0.7, length: 0.7 },
      { kind: 'chair', x: 9.4, y: 9.5, rotation: 318 },
      { kind: 'chair', x: 10.2, y: 12.1, rotation: 188 },
      { variant: 'suv', x: 14.7, y: 10.4, householdId: getHouseholdId(1) },
      { kind: 'shade', x: 0, y: 13.4, width: 4.4, length: 4.4, heightM: 10 },
      { kind: 'shade', x: -1.4, y: 8.6, width: 5, length: 5, heightM: 9 },
      { kind: 'shade', x: 14.2, y: 2.6, width: 4.2, length: 4.2 },
    ],
  };
}

/** One family on a narrow pitch. */
export function createRiverLayout(localize: Localize): SampleLayout {
  return {
    siteName: localize('River meadow 7', '溪畔草皮 7'),
    lat: 24.6731,
    lon: 121.5836,
    northBearing: 340,
    outline: createOutline([0, 0], [12, 0.5], [12.5, 9], [0.5, 10]),
    items: [
      { variant: 'tipi', x: 3, y: 3.1, rotation: 300 },
      { kind: 'table', x: 8.7, y: 3.6 },
      { kind: 'chair', x: 8.3, y: 2.7 },
      { kind: 'chair', x: 9.1, y: 2.7 },
      { variant: 'cot', x: 7.2, y: 3.6 },
      { kind: 'tarp', x: 8.4, y: 3.5 },
      { variant: 'smallCar', x: 9.4, y: 7.7, rotation: 86 },
      { kind: 'shade', x: 1, y: 9.2, width: 4.2, length: 4.2 },
    ],
  };
}
