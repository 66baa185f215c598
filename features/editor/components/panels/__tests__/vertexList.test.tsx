import { fireEvent, screen } from '@testing-library/react-native';

import { buildRectangle } from '~/test/builders';
import { leaveEditor, openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';
import { createServicesWithScreenReader, recordAnnouncements } from '~/test/screenReader';

const [topLeft, topRight, bottomRight, bottomLeft] = buildRectangle(10, 8);

async function openVertexList(overrides, services) {
  const appServices = await openEditor(overrides, {}, services);
  await press('Outline', 'radio');
  await press('List the corners');
  return appServices;
}

it('makes a concave outline from a rectangle', async () => {
  const services = await openVertexList();

  await press('Add a corner after this one');
  await press('Move down');
  await press('Move down');

  const { outline } = (await leaveEditor(services)).plan;
  expect(outline).toEqual([topLeft, { x: 5, y: 1 }, topRight, bottomRight, bottomLeft]);
});

it('selects the previous corner after a deletion', async () => {
  await openVertexList();

  await press(/^Corner 4/);
  await press('Delete corner');

  expect(screen.getByText('3 corners · 40 m²')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Corner 3/ })).toBeSelected();
});

it('announces the position after a screen-reader action of a row', async () => {
  const services = await openVertexList({}, createServicesWithScreenReader());
  const row = screen.getByRole('button', { name: 'Corner 2, 10 m across, 0 m down' });

  const announcements = await recordAnnouncements(services, () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Move left' } }),
  );

  expect(announcements).toContain('Corner 2, 9.5 m across, 0 m down');
});

it('refuses a move that makes edges cross', async () => {
  await openVertexList({
    outline: [topLeft, { x: 5, y: 7.75 }, topRight, bottomRight, bottomLeft],
  });

  await press(/^Corner 2/);
  await press('Move down');

  expect(screen.getByText('Edges cross')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Corner 2, 5 m across, 7.75 m down' })).toBeSelected();
});

it('closes when an undo removes the outline', async () => {
  await openEditor({ outline: [] });
  await press('Rectangle…');
  await press('Draw rectangle');
  await press('List the corners');

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Rectangle…' })).toBeOnTheScreen();
});
