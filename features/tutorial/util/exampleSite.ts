import type { Household } from '~/features/plan/model/household';
import { arrangeItems } from '~/features/scene/util/arrangeItems';
import { fitViewport, type Size, type Viewport } from '~/features/scene/util/viewport';
import { getSolarPosition, type SolarPosition } from '~/features/sun/util/solarPosition';

/** The outline that all four cards show. North is up. */
export const exampleOutline = [
  { x: 1, y: 1 },
  { x: 8, y: 0 },
  { x: 11, y: 4 },
  { x: 10, y: 12 },
  { x: 0, y: 11 },
];

export const exampleHouseholds: Household[] = [
  { id: 'first', name: '', number: 1, color: 'orange' },
  { id: 'second', name: '', number: 2, color: 'blue' },
];

/** In the order of placement. */
export const exampleItems = arrangeItems('tutorial', [
  { variant: 'domeTent4', x: 3.2, y: 3.2, rotation: 345, householdId: 'first' },
  { variant: 'domeTent4', x: 7.8, y: 3.6, rotation: 25, householdId: 'second' },
  { kind: 'table', x: 5.4, y: 8.4, rotation: 45 },
  { kind: 'chair', x: 6.1, y: 7.7, rotation: 45 },
  { kind: 'chair', x: 4.7, y: 9.1, rotation: 225 },
  { kind: 'tarp', x: 5.4, y: 8.4, rotation: 45 },
  { kind: 'shade', x: -0.2, y: 6.2, width: 3.4, length: 3.4, heightM: 6 },
  { kind: 'shade', x: 11, y: 10.6, width: 2.6, length: 2.6, heightM: 4 },
]);

/** `fromDeg` is the bearing of the example tarp's low edge. */
export const exampleWind = { fromDeg: 45, speedMs: 4 };

const visibleBounds = { minX: -2, minY: -1.5, maxX: 12.6, maxY: 13.5 };
const coordinates = { lat: 24, lon: 121 };
const morningTimeMs = Date.parse('2027-03-21T07:30:00+08:00');
const afternoonTimeMs = Date.parse('2027-03-21T15:30:00+08:00');

export function getExampleViewport(size: Size): Viewport {
  return fitViewport(visibleBounds, size, { paddingPx: 6 });
}

/** `dayFraction` runs from 0 in the morning to 1 in the afternoon. */
export function getExampleSun(dayFraction: number): SolarPosition {
  const timeMs = morningTimeMs + dayFraction * (afternoonTimeMs - morningTimeMs);
  return getSolarPosition(new Date(timeMs), coordinates);
}
