import { screen } from '@testing-library/react-native';

import { diaryRecordType } from '~/features/diary';
import { planRecordType } from '~/features/plan';

import { buildGearItem, buildItem, buildPlan } from '../builders';
import { dragCanvas, leaveEditor } from '../canvas';
import { openDiaryEntry } from '../diary';
import { fillField, press } from '../interactions';
import { readStoredRecords } from '../renderApp';

const gearItem = buildGearItem();
const planSnapshot = {
  plan: buildPlan({ status: 'archived', northBearing: 135 }),
  items: [
    buildItem({ label: 'Our tent', gearId: gearItem.id, rotation: 30 }),
    buildItem({ kind: 'tarp', x: 7.5, z: 1 }),
  ],
};

async function reuseLayout() {
  const result = await openDiaryEntry({ planSnapshot }, { gear: [gearItem] });
  await press('Reuse layout');
  await press(/^Trip date/);
  await fillField('Date picker', '2027-12-04');
  await press('Create plan');
  await screen.findByTestId('canvas-area');
  return result;
}

it('creates a draft plan on the new date whose items match the snapshot', async () => {
  const { services, entry } = await reuseLayout();

  const [{ plan, items }] = await readStoredRecords(services, planRecordType);
  expect(plan).toMatchObject({
    status: 'draft',
    tripDate: '2027-12-04',
    northBearing: 135,
    outline: planSnapshot.plan.outline,
  });
  expect(plan.id).not.toBe(planSnapshot.plan.id);
  expect(items).toEqual(
    planSnapshot.items.map((item) => ({ ...item, id: expect.any(String), planId: plan.id })),
  );
  expect(await readStoredRecords(services, diaryRecordType)).toEqual([entry]);
});

it('leaves the entry unchanged when the reused plan is edited', async () => {
  const { services, entry } = await reuseLayout();

  await dragCanvas({ x: 3, y: 4 }, { x: 3, y: 5 });

  expect((await leaveEditor(services)).items[0].y).toBeCloseTo(5);
  expect(await readStoredRecords(services, diaryRecordType)).toEqual([entry]);
});
