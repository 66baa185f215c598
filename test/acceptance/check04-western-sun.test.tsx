import { screen } from '@testing-library/react-native';

import { buildItem } from '../builders';
import { getShadowRange, openSunSheet, slideTo } from '../sunSheet';

const tent = buildItem({ kind: 'tent', x: 3, y: 4 });
const tree = buildItem({ kind: 'shade', x: 8, y: 4, heightM: 8 });

beforeEach(() => openSunSheet({ lat: 24, lon: 121, tripDate: '2027-06-21', items: [tent, tree] }));

it('has the tent in the shadow of a tree to its east at 07:00', async () => {
  await slideTo('07:00');

  expect(screen.getByRole('heading', { name: '07:00' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Tent in shade from 06:35' })).toBeOnTheScreen();
});

it('has the tent in sun at 16:00', async () => {
  await slideTo('16:00');

  expect(
    await screen.findByRole('button', { name: 'Tent back in sun from 09:35' }),
  ).toBeOnTheScreen();
});

it('points the shadows east at 16:00', async () => {
  await slideTo('16:00');

  expect(screen.getByRole('img', { name: /shadows pointing E$/ })).toBeOnTheScreen();
  // From the tent's west edge to the crown's top, 8 m / tan(35°) beyond the trunk.
  expect(getShadowRange()).toEqual({ minX: 1.5, maxX: expect.closeTo(20, 0) });
});
