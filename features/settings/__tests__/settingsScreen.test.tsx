import { screen } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { settingsRecordType } from '~/features/settings';
import { colorsByScheme } from '~/lib/theme/tokens';
import { buildPlanRecord } from '~/test/builders';
import { openTab, press, tabRole } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

async function openSettings(data = {}, services = createFakeServices()) {
  await renderApp(data, services);
  await openTab('Settings');
  return services;
}

it('stores the wind unit', async () => {
  const services = await openSettings();

  await press('Units');
  await press('km/h', 'radio');

  expect(await readStoredRecords(services, settingsRecordType)).toMatchObject([
    { windUnit: 'kmh' },
  ]);
});

const usSettings = { measurementSystem: 'us', temperatureUnit: 'f', uses24HourClock: false };

it('stores the units of the phone’s region on a new install', async () => {
  const services = createFakeServices();
  services.system.regionalSettings = usSettings;
  await renderApp(null, services);

  await press('Skip');

  expect(await readStoredRecords(services, settingsRecordType)).toMatchObject([
    { lengthUnit: 'ft', temperatureUnit: 'f', windUnit: 'mph' },
  ]);
});

it('keeps stored units in another region', async () => {
  const services = createFakeServices();
  services.system.regionalSettings = usSettings;

  await openSettings({ settings: { windUnit: 'kmh' } }, services);

  expect(await screen.findByText('Metres · °C · km/h')).toBeOnTheScreen();
});

it('follows the device language at first', async () => {
  const services = createFakeServices();
  services.system.languageTags = ['zh-Hant-TW'];

  await renderApp({}, services);

  expect(await screen.findByRole(tabRole, { name: '設定' })).toBeOnTheScreen();
});

it('switches the language at once, dates included', async () => {
  await openSettings({ plans: [buildPlanRecord({ tripDate: '2027-06-21' })] });

  await press('繁體中文', 'radio');
  await openTab('配置圖');

  expect(await screen.findByText(/6月21日/)).toBeOnTheScreen();
});

it('switches the appearance at once', async () => {
  await openSettings();

  await press('Dark', 'radio');

  const darkIcons = screen.container.queryAll(
    ({ props }) => props.stroke === colorsByScheme.dark.primary,
  );
  expect(darkIcons).not.toHaveLength(0);
});

describe('About', () => {
  it.each([
    ['the version', 'Version 1.0.0'],
    ['what the weather provider receives', /MET Norway receives the site’s coordinates/],
    ['what an iPhone’s backup holds', /includes your plans, gear, diary and photos/],
  ])('states %s', async (_topic, text) => {
    await openSettings();

    await press('About');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('links the licence of the forecast', async () => {
    const { system } = await openSettings();
    await press('About');

    await press('CC BY 4.0');

    expect(system.openedUrls).toEqual(['https://creativecommons.org/licenses/by/4.0/']);
  });

  it('reports a link that cannot be opened', async () => {
    const { system } = await openSettings();
    jest.spyOn(system, 'openUrl').mockRejectedValue(new Error('No activity handles the URL'));
    await press('About');

    await press('Lucide');

    expect(await screen.findByText(/Couldn’t open the link/)).toBeOnTheScreen();
  });
});
