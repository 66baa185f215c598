import { randomUUID } from 'node:crypto';

import { checkLayout } from '~/features/layoutCheck/util/checkLayout';
import { planWithItemsSchema } from '~/features/plan/model/plan';
import { rotatePoint } from '~/lib/geometry/angle';
import { addPoints } from '~/lib/geometry/point';
import { translators } from '~/lib/i18n/translator';
import { buildPlan, buildRectangle, defaultPlanId } from '~/test/builders';

import { starterLayouts, starterNames } from '../../model/starterLayouts';
import { createStarterLayout, fitLayoutToOutline } from '../starterPlacement';

function createLayout(name) {
  const context = { planId: defaultPlanId, generateId: randomUUID, t: translators.en };
  return createStarterLayout(starterLayouts[name], context);
}

/** Without western sun, which depends on the site and not on the layout. */
function getWarnings({ outline, items }) {
  return checkLayout(buildPlan({ outline }), items).map(({ type }) => type);
}

describe.each(starterNames)('the %s layout', (name) => {
  const { widthM, lengthM } = starterLayouts[name];

  it('can be stored', () => {
    const { outline, items } = createLayout(name);

    expect(planWithItemsSchema.safeParse({ plan: buildPlan({ outline }), items }).success).toBe(
      true,
    );
  });

  it('has no warning on its own pitch', () => {
    expect(getWarnings(createLayout(name))).toEqual([]);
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
    expect(getWarnings(fitLayoutToOutline(createLayout(name), outline))).toEqual([]);
  });
});

it('keeps a drawn outline', () => {
  const outline = buildRectangle(13, 11);

  expect(fitLayoutToOutline(createLayout('family'), outline).outline).toBe(outline);
});

it('returns null for an outline that is too small', () => {
  expect(fitLayoutToOutline(createLayout('group'), buildRectangle(10, 8))).toBeNull();
});

it('gives each of three households its own label and colour', () => {
  const tents = createLayout('group').items.filter(({ kind }) => kind === 'tent');

  expect(tents.map(({ label, color }) => [label, color])).toEqual([
    ['Household 1', 'orange'],
    ['Household 2', 'pink'],
    ['Household 3', 'blue'],
  ]);
});
