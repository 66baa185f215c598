import { translators } from '~/lib/i18n/translator';
import { buildHouseholds, buildItem, buildPlan } from '~/test/builders';

import { planSchema } from '../../model/plan';
import { createHousehold, getGroupGear, getHouseholdName, getItemColor } from '../households';

const deletedId = '99999999-9999-4999-8999-999999999999';

it('gives an unnamed household its default name in the current language', () => {
  expect(getHouseholdName({ name: ' ', number: 3 }, translators['zh-TW'])).toBe('第 3 家');
});

it('reuses the number of a deleted household', () => {
  const [first, , third] = buildHouseholds(['A', 'B', 'C']);

  expect(createHousehold([first, third], 'id').number).toBe(2);
});

it('repeats the first colour for the seventh household', () => {
  const households = buildHouseholds(Array(6).fill(''));

  expect(createHousehold(households, 'id').color).toBe(households[0].color);
});

it('creates no thirteenth household', () => {
  expect(createHousehold(buildHouseholds(Array(12).fill('')), 'id')).toBeNull();
});

it("prefers the household's colour to the item's", () => {
  const households = buildHouseholds(['Lin']);
  const item = buildItem({ color: 'navy', householdId: households[0].id });

  expect(getItemColor(item, households)).toBe('orange');
});

it("keeps the item's colour when its household was deleted", () => {
  const item = buildItem({ color: 'navy', householdId: deletedId });

  expect(getItemColor(item, buildHouseholds(['Lin']))).toBe('navy');
});

it('lists the gear of a deleted household as unclaimed', () => {
  const households = buildHouseholds(['Lin']);
  const groupGear = [
    { name: 'Stove', householdId: households[0].id },
    { name: 'Lantern', householdId: deletedId },
  ];

  expect(getGroupGear({ households, groupGear }, undefined)).toEqual([groupGear[1]]);
});

it('accepts a plan whose own household was deleted', () => {
  expect(planSchema.safeParse(buildPlan({ myHouseholdId: deletedId })).success).toBe(true);
});
