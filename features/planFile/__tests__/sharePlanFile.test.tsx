import { screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPlanRecord } from '~/test/builders';
import { press } from '~/test/interactions';
import { renderApp } from '~/test/renderApp';

const record = buildPlanRecord({ name: '中秋/團露', items: [buildItem()] });

async function openShareScreen() {
  const services = await renderApp({ plans: [record] });
  await press(/^中秋/);
  await press('Share');
  return services;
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
