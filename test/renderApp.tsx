import { render, screen } from '@testing-library/react-native';

import { App } from '~/app/App';
import { recordTypes } from '~/app/recordTypes';
import { createFakeServices } from '~/dev/fakes/fakeServices';
import { seedStorage } from '~/dev/seed';
import { openDatabase } from '~/lib/storage/database';

// In screen tests time passes only while a query waits or a test advances it, so no timer fires
// outside `act` and a slow machine changes no result. Worklets are scheduled as microtasks.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

/**
 * Renders the real app on fake services. `data` is `SeedData`, or null for a fresh install.
 * To change a fake before launch, create the services with `createFakeServices` and pass them.
 */
export async function renderApp(data = {}, services = createFakeServices()) {
  if (data) await seedStorage(services.keyValueStorage, data);
  await render(<App services={services} />);
  return services;
}

/** Discards everything in memory and launches again on the same storage. */
export async function restartApp(services) {
  await screen.unmount();
  await render(<App services={services} />);
}

/** What a restart would load, as opposed to what the running app holds in memory. */
export async function readStoredRecords(services, recordType) {
  const database = await openDatabase(services.keyValueStorage, recordTypes);
  return database.getCollection(recordType).getAll();
}
