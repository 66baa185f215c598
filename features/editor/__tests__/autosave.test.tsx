import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { planRecordType } from '~/features/plan';
import { buildItem } from '~/test/builders';
import { dragCanvas, fingers, leaveEditor, openEditor, toCanvasPixels } from '~/test/canvas';
import { press } from '~/test/interactions';
import { readStoredRecords } from '~/test/renderApp';

const tent = buildItem({ x: 3, y: 4 });

async function readStoredX(services) {
  const [record] = await readStoredRecords(services, planRecordType);
  return record.items[0].x;
}

async function advanceTime(durationMs) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

async function backgroundApp() {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('background')));
}

/** Opens the editor and moves the tent from x = 3 to x = 5. */
async function openAndMoveTent() {
  const services = await openEditor({ items: [tent] });
  await dragCanvas(tent, { x: 5, y: 4 });
  return services;
}

beforeEach(() => AppState.addEventListener.mockClear());

it('saves 1 s after an edit', async () => {
  const services = await openAndMoveTent();

  await advanceTime(999);
  expect(await readStoredX(services)).toBe(3);

  await advanceTime(1);
  expect(await readStoredX(services)).toBe(5);
});

it('counts the second from the last edit', async () => {
  const services = await openAndMoveTent();

  await advanceTime(600);
  await dragCanvas({ x: 5, y: 4 }, { x: 7, y: 4 });
  await advanceTime(600);

  expect(await readStoredX(services)).toBe(3);
});

it.each(['Back', 'Share', 'Save to Diary', 'More actions'])('saves at once on %s', async (name) => {
  const services = await openAndMoveTent();

  await press(name);

  expect(await readStoredX(services)).toBe(5);
});

it('saves at once when the app goes to the background', async () => {
  const services = await openAndMoveTent();

  await backgroundApp();

  expect(await readStoredX(services)).toBe(5);
});

it('drops a drag that backgrounding interrupts', async () => {
  const services = await openEditor({ items: [tent] });
  const end = toCanvasPixels({ x: 7, y: 4 });
  await fingers.down(toCanvasPixels(tent));
  await fingers.move(end);

  await backgroundApp();
  await fingers.up(end);

  expect((await leaveEditor(services)).items).toEqual([tent]);
});

it('writes nothing when the plan was only looked at', async () => {
  const services = await openEditor({ items: [tent] });
  const { writeCount } = services.keyValueStorage;

  await dragCanvas({ x: 8, y: 7 }, { x: 6, y: 6 });
  await press('Back');

  expect(services.keyValueStorage.writeCount).toBe(writeCount);
});

it('keeps the edit on screen and says so when the write fails', async () => {
  const services = await openAndMoveTent();
  services.keyValueStorage.shouldFailWrite = () => true;

  await advanceTime(1000);

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});
