import { createItem } from '~/features/plan/util/createItem';
import { getVariantTemplate } from '~/lib/items/itemTemplates';
import { buildItem, defaultPlanId } from '~/test/builders';

import { getFieldShadeFraction } from '../shadeFraction';
import { createShadowField } from '../shadowField';

it.each([
  ['building', 1],
  ['wall', 1],
  ['deck', 0],
  ['road', 0],
])('gives a chair north of a new %s the shade fraction %d', (variant, expected) => {
  const placement = { id: 'feature', planId: defaultPlanId, x: 0, y: 0, z: 0 };
  const chair = buildItem({ kind: 'chair', x: 0, y: -2 });
  const items = [createItem(getVariantTemplate(variant), placement), chair];

  const field = createShadowField(items, { azimuthDeg: 180, elevationDeg: 30 }, 0);

  expect(getFieldShadeFraction(field, chair)).toBeCloseTo(expected);
});
