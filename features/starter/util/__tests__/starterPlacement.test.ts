import { randomUUID } from 'node:crypto';

import { checkLayout } from '~/features/layoutCheck/util/checkLayout';
import { planWithItemsSchema } from '~/features/plan/model/plan';
import { findHousehold } from '~/features/plan/util/households';
import { rotatePoint } from '~/lib/geometry/angle';
import { addPoints } from '~/lib/geometry/point';
import { buildHouseholds, buildPlan, buildRectangle, defaultPlanId } from '~/test/builders';

import { createGroupLayout } from '../../model/groupLayout';
import { starterLayouts } from '../../model/starterLayouts';
import { createStarterLayout, fitLayoutToOutline } from '../starterPlacement';

function createLayout(starter, group) {
  return createStarterLayout(starter, { planId: defaultPlanId, generateId: randomUUID, group });
}

/** Without western sun, which depends on the site and not on the layout. */
function getWarnings({ outline, items }) {
  return checkLayout(buildPlan({ outline }), items).map(({ type }) => type);
}

describe.each([
  ['solo', starterLayouts.solo],
  ['family', starterLayouts.family],
  ...[2, 3, 4, 5, 6, 7, 8].map((count) => [`${count}-household`, createGroupLayout(count)]),
])('the %s layout', (_name, starter) => {
  const { widthM, lengthM } = starter;

  it('can be stored', () => {
    const { outline, items, households } = createLayout(starter);

    expect(
      planWithItemsSchema.safeParse({ plan: buildPlan({ outline, households }), items }).success,
    ).toBe(true);
  });

  it('has no warning on its own pitch', () => {
    expect(getWarnings(createLayout(starter))).toEqual([]);
  });

  it.each([
    ['of its stated size', buildRectangle(widthM, lengthM)],
    ['of its stated size, turned sideways', buildRectangle(lengthM, widthM)],
    [
      'that is slanted and far from the origin',
      buildRectangle(widthM + 1, lengthM + 1).map((vertex) =>
        addPoints(rotatePoint(vertex, 30), { x: -300, y: 40 }),
      ),
    ],
  ])('has no warning in a drawn outline %s', (_description, outline) => {
    expect(getWarnings(fitLayoutToOutline(createLayout(starter), outline))).toEqual([]);
  });
});

it('keeps a drawn outline', () => {
  const outline = buildRectangle(13, 11);

  expect(fitLayoutToOutline(createLayout(starterLayouts.family), outline).outline).toBe(outline);
});

it('returns null for an outline that is too small', () => {
  expect(fitLayoutToOutline(createLayout(starterLayouts.group), buildRectangle(10, 8))).toBeNull();
});

describe('households', () => {
  const getOwnerNumbers = ({ items, households }) =>
    items
      .filter(({ kind }) => kind === 'tent')
      .map(({ householdId }) => findHousehold(households, householdId).number);

  it('each get one tent', () => {
    expect(getOwnerNumbers(createLayout(createGroupLayout(8)))).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('that the plan has are used before new ones', () => {
    const households = buildHouseholds(['Lin', 'Chen']);

    const layout = createLayout(starterLayouts.group, { households });

    expect(layout.households.map(({ name }) => name)).toEqual(['Lin', 'Chen', '']);
  });

  it('beyond those of the layout are kept', () => {
    const households = buildHouseholds(['', 'Chen', '']);

    expect(createLayout(starterLayouts.solo, { households }).households).toEqual(households);
  });
});
