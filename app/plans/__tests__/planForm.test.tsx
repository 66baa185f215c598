import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { planRecordType } from '~/features/plan';
import { buildDiaryEntry, buildItem, buildPlanRecord } from '~/test/builders';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

const locationLabel = 'Where?';

async function openNewPlanForm(data = {}) {
  const services = await renderApp(data);
  await press('New plan');
  return services;
}

async function openEditForm(overrides) {
  const services = await renderApp({ plans: [buildPlanRecord(overrides)] });
  await press('More actions for Midsummer');
  await press('Edit details');
  return services;
}

async function expandDetails() {
  await press('Coordinates and north');
}

async function savePlan(services) {
  await press('Save');
  const [record] = await readStoredRecords(services, planRecordType);
  return record;
}

function getCoordinateTexts() {
  return ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);
}

describe('a new plan', () => {
  it('needs only a name, and has no coordinates until they are given', async () => {
    const services = await openNewPlanForm();

    await fillField('Name', ' Coast ');

    expect((await savePlan(services)).plan).toMatchObject({
      name: 'Coast',
      lat: null,
      lon: null,
      tripDate: '2027-06-26',
      nightCount: 1,
      northBearing: 0,
      status: 'draft',
    });
  });

  it('is refused without a name', async () => {
    const services = await openNewPlanForm();

    expect(await savePlan(services)).toBeUndefined();
    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  });

  it('replaces the form with the editor', async () => {
    await openNewPlanForm();
    await fillField('Name', 'Coast');

    await press('Save');
    await screen.findByTestId('canvas-area');
    await press('Back');

    expect(await screen.findByRole('button', { name: /^Coast,/ })).toBeOnTheScreen();
  });

  it('is saved once on a double tap', async () => {
    const services = await openNewPlanForm();
    await fillField('Name', 'Coast');
    const { onClick } = screen.getByRole('button', { name: 'Save' }).props;

    await act(async () => [{}, {}].forEach((event) => onClick(event)));

    expect(await readStoredRecords(services, planRecordType)).toHaveLength(1);
  });

  it('asks before typed text is discarded', async () => {
    await openNewPlanForm();
    await fillField('Name', 'Coast');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Coast');
  });

  it('takes its date from the date picker', async () => {
    const services = await openNewPlanForm();
    await fillField('Name', 'Coast');

    await press(/^Trip date/);
    await fillField('Date picker', '2027-12-04');

    expect((await savePlan(services)).plan.tripDate).toBe('2027-12-04');
  });

  it('keeps an inline date picker open while its month changes', async () => {
    await openNewPlanForm();
    await press(/^Trip date/);

    await fillField('Date picker', '2027-12-26');

    expect(screen.getByLabelText('Date picker')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('fills latitude and longitude from a pasted link', async () => {
    await openNewPlanForm();
    await expandDetails();

    await fillField(locationLabel, 'https://maps.apple.com/?ll=-45.03,168.66');

    expect(getCoordinateTexts()).toEqual(['-45.03', '168.66']);
  });

  it('explains a pasted short link at once, and keeps the coordinates', async () => {
    await openEditForm();
    await expandDetails();

    await fillField(locationLabel, 'https://maps.app.goo.gl/Ab3dE9');

    expect(await screen.findByText(/A short link holds no coordinates/)).toBeOnTheScreen();
    expect(getCoordinateTexts()).toEqual(['24', '121']);
  });

  it('shows no error while a pair is being typed', async () => {
    await openNewPlanForm();

    for (const text of ['2', '24', '24,']) await fillField(locationLabel, text);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('keeps no truncated coordinates after the text is erased character by character', async () => {
    await openNewPlanForm();
    await expandDetails();

    for (const text of ['24.5, 121', '24.5, 12', '24.5, 1', '24.5, ', '']) {
      await fillField(locationLabel, text);
    }

    expect(getCoordinateTexts()).toEqual(['', '']);
  });

  it('keeps the saved coordinates after a typed pair is erased', async () => {
    const services = await openEditForm();

    for (const text of ['35.4, 13', '35.4, 1', '35.4, ', '']) await fillField(locationLabel, text);

    expect((await savePlan(services)).plan).toMatchObject({ lat: 24, lon: 121 });
  });

  it('saves typed coordinates after a refused link', async () => {
    const services = await openEditForm();
    await expandDetails();
    await fillField(locationLabel, 'https://maps.app.goo.gl/Ab3dE9');

    await fillField('Latitude', '-45,03');

    expect((await savePlan(services)).plan).toMatchObject({ lat: -45.03, lon: 121 });
  });

  it('splits a pair that is pasted into the latitude field', async () => {
    await openNewPlanForm();
    await expandDetails();

    await fillField('Latitude', '35.41, 138.59');

    expect(getCoordinateTexts()).toEqual(['35.41', '138.59']);
  });

  it('shows a range error beside the latitude', async () => {
    await openNewPlanForm();
    await expandDetails();

    await fillField('Latitude', '95');
    await fireEvent(screen.getByLabelText('Latitude'), 'blur');

    expect(await screen.findByText('Enter a number from -90 to 90')).toBeOnTheScreen();
  });

  it('reveals a collapsed field that refuses the save', async () => {
    await openEditForm();
    await expandDetails();
    await fillField('Latitude', '95');
    await expandDetails();

    await press('Save');

    expect(await screen.findByText('Enter a number from -90 to 90')).toBeOnTheScreen();
  });

  it('offers a keypad with a minus key', async () => {
    await openNewPlanForm();
    await expandDetails();

    expect(screen.getByLabelText('Longitude').props.keyboardType).toBe(
      Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
    );
  });

  it('fills the coordinates from the phone', async () => {
    const services = await openNewPlanForm();
    await expandDetails();
    services.location.coordinates = { lat: 24.12345678, lon: 121.5 };

    await press('Use my location');

    expect(getCoordinateTexts()).toEqual(['24.123457', '121.5']);
  });

  it.each([
    ['permissionDenied', /Location access is off/],
    ['timeout', /took too long/],
    ['unavailable', /isn’t available/],
  ])('points to manual entry after the error %s', async (error, message) => {
    const services = await openNewPlanForm();
    await expandDetails();
    services.location.error = error;

    await press('Use my location');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getCoordinateTexts()).toEqual(['', '']);
  });

  it('keeps what was typed while a slow fix was pending', async () => {
    const services = await openNewPlanForm();
    await expandDetails();
    let resolveFix;
    services.location.getCurrentCoordinates = () =>
      new Promise((resolve) => (resolveFix = resolve));
    await press('Use my location');

    await fillField('Latitude', '35');
    await act(async () => resolveFix({ ok: true, coordinates: { lat: 24, lon: 121 } }));

    expect(getCoordinateTexts()).toEqual(['35', '']);
  });
});

describe('nights', () => {
  it('saves the count that the stepper shows', async () => {
    const services = await openEditForm({ nightCount: 1 });

    await press('Increase Nights');

    expect((await savePlan(services)).plan.nightCount).toBe(2);
  });

  it('shows a plan without a count as a day trip', async () => {
    await openEditForm();

    expect(await screen.findByText('Day trip')).toBeOnTheScreen();
  });
});

describe('north', () => {
  it('turns with the dial', async () => {
    const services = await openEditForm({ northBearing: 350 });
    await expandDetails();

    await fireEvent(screen.getByLabelText('North dial'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect((await savePlan(services)).plan.northBearing).toBe(5);
  });

  it.each([
    [90, '270'],
    [0.3, '0'],
    [225, '135'],
  ])('at a compass heading of %d° becomes %s°', async (headingDeg, expectedText) => {
    const services = await openEditForm({ northBearing: 10 });
    await expandDetails();
    services.location.headingDeg = headingDeg;

    await press('Use compass');

    expect(screen.getByLabelText('North bearing')).toHaveDisplayValue(expectedText);
  });

  it('keeps what was typed while a slow compass reading was pending', async () => {
    const services = await openNewPlanForm();
    await expandDetails();
    let resolveHeading;
    services.location.getTrueHeading = () => new Promise((resolve) => (resolveHeading = resolve));
    await press('Use compass');

    await fillField('North bearing', '135');
    await act(async () => resolveHeading({ ok: true, headingDeg: 90 }));

    expect(screen.getByLabelText('North bearing')).toHaveDisplayValue('135');
  });

  it('offers the settings when the compass is refused', async () => {
    const services = await openNewPlanForm();
    await expandDetails();
    services.location.error = 'permissionDenied';

    await press('Use compass');
    await press('Open settings');

    expect(services.system.openSettingsCount).toBe(1);
  });
});

describe('editing', () => {
  const wind = { source: 'day', fromDeg: 45, speedMs: 5 };

  it('keeps the layout and the wind on a rename, and shows the name in the list', async () => {
    const items = [buildItem()];
    const services = await openEditForm({ items, wind });

    await fillField('Name', 'Solstice');

    expect(await savePlan(services)).toMatchObject({ plan: { name: 'Solstice', wind }, items });
    expect(await screen.findByRole('button', { name: /^Solstice,/ })).toBeOnTheScreen();
  });

  it('clears a forecast wind when the coordinates change', async () => {
    const services = await openEditForm({ wind });
    await expandDetails();

    await fillField('Latitude', '25');

    expect((await savePlan(services)).plan.wind).toBeUndefined();
  });
});

it.each([
  ['Site name', 'lakeside b3'],
  [locationLabel, '24.001, 121.001'],
])('shows an earlier visit as "%s" is entered', async (label, text) => {
  await openNewPlanForm({
    diary: [buildDiaryEntry({ visitDate: '2026-06-20', rating: 2, notes: 'No shade at all' })],
  });

  await fillField(label, text);

  expect(screen.getByRole('button', { name: /2 out of 5 stars, No shade/ })).toBeOnTheScreen();
});
