import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { leaveEditor, openEditor, tapCanvas } from '~/test/canvas';
import { press } from '~/test/interactions';

const tarp = buildItem({ kind: 'tarp', x: 2, y: 2 });
const livingArea = buildItem({ kind: 'zone', x: 7.5, y: 5, width: 3, length: 3 });

async function openAim(items, planOverrides = {}) {
  const services = await openEditor({ items, ...planOverrides });
  await tapCanvas(tarp);
  await press('Aim shade');
  return services;
}

async function applyAim() {
  await screen.findByText(/% in shade/);
  await press('Move the tarp');
}

it('moves the tarp to the afternoon side of the living area', async () => {
  const services = await openAim([tarp, livingArea]);

  await applyAim();

  const [movedTarp] = (await leaveEditor(services)).items;
  expect(movedTarp.x).toBeGreaterThan(5);
  expect(movedTarp.x).toBeLessThan(livingArea.x);
});

it('changes nothing when the preview is closed', async () => {
  const services = await openAim([tarp, livingArea]);
  await screen.findByText(/% in shade/);

  await press('Close the panel');

  expect((await leaveEditor(services)).items).toEqual([tarp, livingArea]);
});

it('shades a table when there is no living area', async () => {
  await openAim([tarp, buildItem({ kind: 'table', x: 8, y: 5 })]);

  expect(await screen.findByText(/% in shade on average/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Table' })).toBeChecked();
});

it('shades a tapped point', async () => {
  const services = await openAim([tarp]);
  expect(screen.getByText('Tap the spot to shade')).toBeOnTheScreen();

  await tapCanvas({ x: 8, y: 5 });
  await applyAim();

  expect((await leaveEditor(services)).items[0].x).toBeGreaterThan(5);
});

it('shades a point that a screen reader chooses', async () => {
  await openAim([tarp]);

  await fireEvent(screen.getByHintText(/choose a spot/), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move right' },
  });

  expect(await screen.findByText(/% in shade/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Tapped spot' })).toBeChecked();
});

it('aims for one time, which the user steps', async () => {
  await openAim([tarp, livingArea], { sunOffsetMinutes: 0 });
  await press('Time', 'radio');

  await press('Increase Time');

  expect(await screen.findByText('100% in shade at 12:15, against 0% now')).toBeOnTheScreen();
});

it('labels the stepped time with the campsite’s clock when that differs', async () => {
  await openAim([tarp], { lat: 35.7, lon: 139.7, sunOffsetMinutes: 0 });

  await press('Time', 'radio');

  expect(screen.getByText('Phone time 11:45 at camp')).toBeOnTheScreen();
});

it('names the low sun as the cause on a day without direct sunlight', async () => {
  await openAim([tarp, livingArea], { lat: 69.65, lon: 18.96, tripDate: '2027-11-27' });

  expect(await screen.findByText('The sun is too low, or behind the ridge.')).toBeOnTheScreen();
});
