import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { planRecordType } from '~/features/plan';

import { buildItem, buildPlanRecord } from '../builders';
import { press } from '../interactions';
import { readStoredRecords, renderApp } from '../renderApp';

it('creates a new plan with identical items on a second device', async () => {
  const source = buildPlanRecord({
    items: [
      buildItem({ label: '陳家', rotation: 37, color: 'blue' }),
      buildItem({ kind: 'tarp', x: 7.25, z: 1 }),
      buildItem({ kind: 'shade', x: -2, z: 2 }),
    ],
  });
  const { sharing, files } = await renderApp({ plans: [source] });
  await press(/^Midsummer/);
  await press('Share');
  await press('Share plan file');
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  await screen.unmount();

  const secondDevice = createFakeServices();
  secondDevice.incomingFiles.receive(files.getText(sharing.sharedFiles[0].uri));
  await renderApp({}, secondDevice);
  await press('Import');

  const [{ plan, items }] = await readStoredRecords(secondDevice, planRecordType);
  expect(plan.id).not.toBe(source.plan.id);
  expect(plan).toMatchObject({ name: 'Midsummer', outline: source.plan.outline });
  expect(items).toEqual(
    source.items.map((item) => ({ ...item, id: expect.any(String), planId: plan.id })),
  );
});
