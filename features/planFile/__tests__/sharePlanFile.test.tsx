import { screen, waitFor } from '@testing-library/react-native';

import { buildCache } from '~/features/weather/__tests__/fixtures/buildCache';
import { buildItem, buildPlanRecord } from '~/test/builders';
import { openDiaryEntry } from '~/test/diary';
import { press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

const record = buildPlanRecord({ name: '中秋/團露', items: [buildItem()] });

async function openShareScreen(data = { plans: [record] }) {
  const services = await renderApp(data);
  await press(/^中秋/);
  await press('Share');
  return services;
}

async function shareFile({ sharing, files }) {
  await press('Share plan file');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return JSON.parse(files.getText(sharing.sharedFiles[0].uri));
}

it('shares exactly the format, version, plan and items under the plan’s name', async () => {
  const { sharing, files } = await openShareScreen();

  await press('Share plan file');

  const uri = 'file:///cache/中秋 團露.campplan';
  await waitFor(() => expect(sharing.sharedFiles).toEqual([{ uri, fileType: 'planFile' }]));
  expect(JSON.parse(files.getText(uri))).toEqual({
    format: 'campplan',
    version: 1,
    plan: record.plan,
    items: record.items,
  });
});

it('shares a chosen hour with the wind of the newest forecast', async () => {
  const wind = { source: 'hour', time: '2027-06-20T07:00:00.000Z', fromDeg: 45, speedMs: 5 };
  const cache = buildCache('2027-06-19T09:00+08:00', {}, { windSpeedMs: 13, windFromDeg: 225 });
  const plans = [{ ...record, plan: { ...record.plan, wind } }];
  const services = await openShareScreen({ plans, weather: [cache] });

  const { plan } = await shareFile(services);

  expect(plan.wind).toEqual({ ...wind, fromDeg: 225, speedMs: 13 });
});

it('opens one share sheet on a double tap', async () => {
  const { sharing } = await openShareScreen();
  sharing.shouldStayOpen = true;

  await press('Share plan file');
  await press('Share plan file');

  expect(sharing.sharedFiles).toHaveLength(1);
});

it('asks for space when the file cannot be written', async () => {
  const { files } = await openShareScreen();
  files.isFull = true;

  await press('Share plan file');

  expect(await screen.findByText(/Couldn’t create the file/)).toBeOnTheScreen();
});

describe('from a diary entry', () => {
  async function openEntryShareScreen(overrides) {
    const { services } = await openDiaryEntry(overrides);
    await press('Share');
    return services;
  }

  it('has the visit date as its trip date', async () => {
    const services = await openEntryShareScreen({ visitDate: '2026-05-01' });

    expect((await shareFile(services)).plan.tripDate).toBe('2026-05-01');
  });

  it('leaves out the notes', async () => {
    const services = await openEntryShareScreen({ notes: 'Windy' });

    expect(await shareFile(services)).not.toHaveProperty('notes');
  });

  it('has the notes once the sender switches them on', async () => {
    const services = await openEntryShareScreen({ notes: 'Windy' });

    await press('Put my notes in the plan file', 'switch');

    expect((await shareFile(services)).notes).toBe('Windy');
  });
});
