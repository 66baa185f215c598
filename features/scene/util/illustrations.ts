import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { SolarPosition } from '~/features/sun/util/solarPosition';
import type { Point } from '~/lib/geometry/point';

import { arrangeItems } from './arrangeItems';
import { createPolygon } from './artwork/artwork';

export type IllustrationSubject = 'plans' | 'gear' | 'diary';

/** A small scene centred on the origin. */
interface Illustration {
  diameterM: number;
  outline: Point[];
  items: PlacedItem[];
  solarPosition: SolarPosition;
}

export const illustrations: Record<IllustrationSubject, Illustration> = {
  plans: {
    diameterM: 13,
    outline: createPolygon([-5, -3.5], [5, -3.5], [5, 3.5], [-5, 3.5]),
    items: arrangeItems('plans', [
      { variant: 'domeTent4', x: -2.6, y: 0.2, rotation: 335, color: 'orange' },
      { kind: 'table', x: 2.1, y: 0.8, rotation: 10 },
      { kind: 'chair', x: 2.3, y: -0.2, rotation: 10 },
      { kind: 'tarp', x: 2.1, y: 0.3, rotation: 10, width: 3.6, length: 3.6 },
      { kind: 'shade', x: 4.4, y: -4.2, width: 3.6, length: 3.6 },
    ]),
    solarPosition: { azimuthDeg: 282, elevationDeg: 55 },
  },
  gear: {
    diameterM: 6.8,
    outline: [],
    items: arrangeItems('gear', [
      { variant: 'domeTent2', x: -1.4, y: -0.8, rotation: 345, color: 'orange' },
      { variant: 'cot', x: 0.35, y: -1.35, rotation: 5 },
      { variant: 'cooler', x: 1.7, y: -1.3, rotation: 15 },
      { kind: 'table', x: 1.4, y: 1, rotation: 350 },
      { kind: 'chair', x: 1.5, y: 0.1, rotation: 350 },
      { variant: 'kitchenStand', x: -1.4, y: 1.4, rotation: 20 },
      { variant: 'firePit', x: 0, y: 2, width: 0.7, length: 0.7 },
    ]),
    solarPosition: { azimuthDeg: 300, elevationDeg: 66 },
  },
  diary: {
    diameterM: 11,
    outline: createPolygon([-4.2, -2.8], [0.5, -4], [4.3, -1.5], [3.6, 3.2], [-3.2, 3.6]),
    items: arrangeItems('diary', [
      { variant: 'bellTent', x: -1.2, y: -0.7, rotation: 310 },
      { variant: 'firePit', x: 1.9, y: 1.9, width: 0.8, length: 0.8 },
      { kind: 'chair', x: 0.7, y: 2.4, rotation: 250 },
      { kind: 'chair', x: 2.6, y: 0.8, rotation: 30 },
      { kind: 'shade', x: 3.6, y: -3.6, width: 3.4, length: 3.4 },
      { kind: 'shade', x: -4.6, y: 3.2, width: 2.4, length: 2.4, heightM: 2 },
    ]),
    solarPosition: { azimuthDeg: 255, elevationDeg: 42 },
  },
};
