import { screen } from '@testing-library/react-native';

import { buildGearItem, buildPlanRecord } from '../builders';
import { openChecklist } from '../checklistNavigation';
import { press } from '../interactions';
import { renderApp, restartApp } from '../renderApp';

const gearNames = ['Tent', 'Tarp', 'Stove', 'Lantern', 'Chair'];

async function tickThreeOfFiveItems() {
  const gear = gearNames.map((name) => buildGearItem({ name }));
  const services = await renderApp({ gear, plans: [buildPlanRecord()] });
  await openChecklist();
  await press('Create checklist');
  for (const name of gearNames.slice(0, 3)) await press(name, 'checkbox');
  return services;
}

it('shows "3 / 5" after three ticks', async () => {
  await tickThreeOfFiveItems();

  expect(screen.getByText('3 / 5')).toBeOnTheScreen();
});

it('keeps the ticks after a restart', async () => {
  await restartApp(await tickThreeOfFiveItems());

  await openChecklist();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it('shows the progress on the card of the plan', async () => {
  await tickThreeOfFiveItems();

  await press('Back');

  expect(await screen.findByText('3 / 5')).toBeOnTheScreen();
});

it('clears every tick on Reset', async () => {
  await tickThreeOfFiveItems();

  await press('Reset');
  await press('Clear ticks');

  expect(screen.getByText('0 / 5')).toBeOnTheScreen();
});
