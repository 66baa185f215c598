import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildDiaryEntry, buildItem } from '~/test/builders';
import { openEditor, openPlan } from '~/test/canvas';
import { openTab, press } from '~/test/interactions';
import { renderApp, restartApp } from '~/test/renderApp';

const wind = { source: 'manual', fromDeg: 45, speedMs: 5 };

async function openShare(overrides = {}) {
  const services = await openEditor({ wind, items: [buildItem()], ...overrides });
  await press('Share');
  await screen.findByTestId('share-image');
  return services;
}

function getImage() {
  return within(screen.getByTestId('share-image'));
}

it.each([
  ['Wind arrow', /^Wind arrow pointing/],
  ['Sun time and shadows', /^Sunlight from/],
  ['Legend', 'Legend'],
])('removes its part from the image when "%s" is turned off', async (option, partLabel) => {
  await openShare();
  expect(getImage().getByLabelText(partLabel)).toBeOnTheScreen();

  await press(option, 'switch');

  expect(getImage().queryByLabelText(partLabel)).toBeNull();
});

it('remembers a toggle after a restart', async () => {
  const services = await openShare();
  await press('Legend', 'switch');

  await restartApp(services);
  await openPlan();
  await press('Share');

  expect(await screen.findByRole('switch', { name: 'Legend' })).not.toBeChecked();
});

it('says that the plan file includes the coordinates', async () => {
  await openShare();

  expect(screen.getByText(/includes the site’s coordinates/)).toBeOnTheScreen();
});

it('mentions no coordinates for a plan without a location', async () => {
  await openShare({ lat: null, lon: null });

  expect(screen.queryByText(/includes the site’s coordinates/)).toBeNull();
});

it('says why the wind toggle is unavailable for a plan without a wind', async () => {
  await openShare({ wind: undefined });

  expect(screen.getByRole('switch', { name: 'Wind arrow' })).toBeDisabled();
  expect(screen.getByText('No wind is chosen for this plan')).toBeOnTheScreen();
});

it('keeps the text of the image independent of the system font scale', async () => {
  await openShare();

  const scalingTexts = getImage()
    .getAllByText(/./)
    .filter((text) => text.props.allowFontScaling !== false);

  expect(scalingTexts).toEqual([]);
});

it('opens one share sheet on a double tap', async () => {
  const services = await openShare();
  services.sharing.shouldStayOpen = true;

  await press('Share image');
  await press('Share image');
  await act(async () => services.sharing.closeSheet());

  expect(services.sharing.sharedFiles).toHaveLength(1);
});

it.each([
  ['imageCapture', /^Couldn’t make the image/],
  ['sharing', /^Couldn’t open the share sheet/],
])('names the cause when %s fails', async (serviceName, expectedMessage) => {
  const services = await openShare();
  services[serviceName].shouldFail = true;

  await press('Share image');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shares on a retry after a failure', async () => {
  const services = await openShare();
  services.imageCapture.shouldFail = true;
  await press('Share image');
  await screen.findByText(/^Couldn’t/);
  services.imageCapture.shouldFail = false;

  await press('Share image');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(screen.queryByText(/^Couldn’t/)).toBeNull();
});

it('dates the image of a diary entry with its visit', async () => {
  await renderApp({ diary: [buildDiaryEntry({ visitDate: '2027-05-01' })] });
  await openTab('Diary');
  await press(/Lakeside B3/);

  await press('Share');

  await screen.findByTestId('share-image');
  expect(getImage().getByText('Lakeside B3 · Sat 1 May 2027')).toBeOnTheScreen();
});
