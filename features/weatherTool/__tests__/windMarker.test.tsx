import { screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { layOutView, openEditor, tapCanvas } from '~/test/canvas';
import { press } from '~/test/interactions';

const sheetHeightPx = 100;

async function openWindyPlan(canvasHeightPx, item = buildItem()) {
  await openEditor({ items: [item], wind: { source: 'manual', fromDeg: 45, speedMs: 5 } });
  await layOutView('canvas-area', canvasHeightPx + sheetHeightPx, 320);
  await layOutView('sheet-content', sheetHeightPx, 320);
}

function queryWindMarker() {
  return screen.queryByRole('img', { name: /^Wind arrow pointing SW/ });
}

it('shows the wind marker in Select mode', async () => {
  await openWindyPlan(500);

  expect(queryWindMarker()).toBeOnTheScreen();
});

it('hides the wind marker in Select mode on a short canvas', async () => {
  await openWindyPlan(240);

  expect(queryWindMarker()).not.toBeOnTheScreen();
});

it('hides the wind marker while it would cover the selected item', async () => {
  // At the minimum zoom it still fills the canvas, so no fit can leave a band for the marker.
  const livingArea = buildItem({ kind: 'zone', x: 5, y: 4, width: 30, length: 30 });
  await openWindyPlan(360, livingArea);

  await tapCanvas(livingArea);

  expect(queryWindMarker()).not.toBeOnTheScreen();
});

it('shows the wind marker with the Weather sheet on a short canvas', async () => {
  await openWindyPlan(240);

  await press('Weather');

  expect(queryWindMarker()).toBeOnTheScreen();
});
