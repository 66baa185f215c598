import { screen } from '@testing-library/react-native';

import { buildItem } from '../builders';
import { openEditor } from '../canvas';
import { press } from '../interactions';
import { findHourRows } from '../weatherSheet';

async function tapNorthEastHour() {
  await openEditor({ items: [buildItem({ kind: 'tarp' })] });
  await press('Weather');
  await findHourRows();
  await press(/^08:00, .*From NE, 5 m\/s/, 'radio');
}

it('points the canvas arrow to the SW for 5 m/s from 45°', async () => {
  await tapNorthEastHour();

  expect(screen.getByLabelText('Wind arrow pointing SW. From NE, 5 m/s')).toBeOnTheScreen();
});

it('advises the low edge of the tarp to the NE for 5 m/s from 45°', async () => {
  await tapNorthEastHour();

  expect(screen.getByText('Put the tarp’s low edge to the NE')).toBeOnTheScreen();
});
