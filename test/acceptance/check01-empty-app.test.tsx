import { screen } from '@testing-library/react-native';

import { openTab, press } from '../interactions';
import { renderApp } from '../renderApp';

it.each([
  ['Plans', 'No plans yet – draw your first site'],
  ['Gear', 'Add your first item'],
  ['Diary', 'No trips in your diary yet'],
])('shows the empty state of %s after the tutorial is skipped', async (tabName, title) => {
  await renderApp(null);
  await press('Skip');

  await openTab(tabName);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
