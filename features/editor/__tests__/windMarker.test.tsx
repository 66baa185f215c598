import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { openEditor } from '~/test/canvas';
import { press } from '~/test/interactions';

async function openWindyPlan(canvasHeightPx) {
  await openEditor({ items: [buildItem()], wind: { source: 'manual', fromDeg: 45, speedMs: 5 } });
  await fireEvent(screen.getByTestId('canvas-area'), 'layout', {
    nativeEvent: { layout: { width: 320, height: canvasHeightPx } },
  });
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

it('shows the wind marker with the Weather sheet on a short canvas', async () => {
  await openWindyPlan(240);

  await press('Weather');

  expect(queryWindMarker()).toBeOnTheScreen();
});
