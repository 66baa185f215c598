import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openTab, press, tabRole } from '~/test/interactions';
import { renderApp, restartApp } from '~/test/renderApp';

async function swipeToCard(cardIndex) {
  const [pager] = screen.container.queryAll(({ props }) => props.pagingEnabled);
  const contentOffset = { x: cardIndex * Dimensions.get('window').width, y: 0 };
  await fireEvent.scroll(pager, { nativeEvent: { contentOffset } });
}

async function launchFreshInstall() {
  const services = await renderApp(null);
  await screen.findByRole('heading', { name: 'Draw your site' });
  return services;
}

it.each([
  [1, 'Place your gear'],
  [2, 'Check sun and wind'],
  [3, 'Share with your group'],
])('exposes only card %i to a screen reader after a swipe to it', async (cardIndex, title) => {
  await launchFreshInstall();

  await swipeToCard(cardIndex);

  expect(screen.getByRole('heading')).toHaveTextContent(title);
});

it('opens Home on Done', async () => {
  await launchFreshInstall();
  await swipeToCard(3);

  await press('Done');

  expect(await screen.findByRole(tabRole, { name: 'Plans', selected: true })).toBeOnTheScreen();
});

it('does not return after Skip and a restart', async () => {
  const services = await launchFreshInstall();
  await press('Skip');

  await restartApp(services);

  expect(await screen.findByRole(tabRole, { name: 'Plans' })).toBeOnTheScreen();
});

it('returns to Settings after a replay', async () => {
  await renderApp();
  await openTab('Settings');
  await press('Replay tutorial');

  await press('Skip');

  expect(await screen.findByRole(tabRole, { name: 'Settings', selected: true })).toBeOnTheScreen();
});
