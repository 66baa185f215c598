import { screen } from '@testing-library/react-native';

import { leaveEditor, openEditor, tapCanvas } from '../canvas';

const vertices = [
  { x: 0, y: 0 },
  { x: 6, y: 0 },
  { x: 6, y: 5 },
];

it('rejects a vertex that crosses an edge of the open outline with "Edges cross"', async () => {
  const services = await openEditor({ outline: [] });
  for (const vertex of vertices) await tapCanvas(vertex);

  await tapCanvas({ x: 2, y: -1.5 });

  expect(screen.getByText('Edges cross')).toBeOnTheScreen();
  expect((await leaveEditor(services)).draftVertices).toEqual(vertices);
});
