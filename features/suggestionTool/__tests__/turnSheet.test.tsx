import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildItem, buildRectangle } from '~/test/builders';
import { leaveEditor, openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';

const wind = { source: 'manual', fromDeg: 90, speedMs: 4 };

async function openTurn(items, planOverrides = {}) {
  const services = await openEditor({ items, wind, ...planOverrides });
  await press('Weather');
  await press('Turn tarp and tents');
  return services;
}

it('changes nothing when the preview is closed', async () => {
  const items = [buildItem()];
  const services = await openTurn(items);
  await screen.findByText('Turned away from the wind: Tent');

  await press('Close the panel');

  expect((await leaveEditor(services)).items).toEqual(items);
});

it('names a shelter that has no room to turn, and the warning that it would add', async () => {
  const tent = buildItem({ label: 'Tunnel', x: 1, width: 2, length: 6 });

  await openTurn([tent], { outline: buildRectangle(2, 8) });

  const text = 'Tunnel can’t turn. It would add a warning: Outside site';
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Turn them' })).toBeNull();
});

it('names a locked shelter', async () => {
  await openTurn([buildItem(), buildItem({ label: 'Cabin', x: 8, locked: true })]);

  expect(await screen.findByText('Cabin is locked, so it can’t turn')).toBeOnTheScreen();
});

it('says when the smoke of the fire still reaches a shelter', async () => {
  const fire = buildItem({ kind: 'custom', variant: 'firePit', x: 9, width: 0.6, length: 0.6 });

  await openTurn([buildItem(), fire]);

  expect(await screen.findByText(/^The fire’s smoke still reaches Tent/)).toBeOnTheScreen();
});

it('turns to the new wind when the wind changes during the preview', async () => {
  const stay = { tripDate: '2027-06-19', nightCount: 1 };
  const services = await openEditor({ items: [buildItem({ rotation: 200 })], wind, ...stay });
  await press('Weather');
  await press('Clear wind');
  await press('Turn tarp and tents');
  await screen.findByText('Turned away from the wind: Tent');

  await fireEvent.press(within(screen.getByTestId('toast')).getByRole('button', { name: 'Undo' }));
  await screen.findByText('Turned away from the wind: Tent');
  await press('Turn them');

  expect((await leaveEditor(services)).items[0].rotation).toBe(wind.fromDeg);
});
