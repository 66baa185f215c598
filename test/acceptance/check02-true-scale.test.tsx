import { screen } from '@testing-library/react-native';

import { buildRectangle } from '../builders';
import { dragCanvas, getCanvasTexts, leaveEditor } from '../canvas';
import { fillField, press } from '../interactions';
import { renderApp } from '../renderApp';

async function createPlanWithTent() {
  const services = await renderApp();
  await press('New plan');
  await fillField('Name', 'Midsummer');
  await press(/^Save/);
  await press('Rectangle…');
  await fillField('Width', '10');
  await fillField('Length', '8');
  await press('Draw rectangle');
  await press('Done');
  await press('Tent');
  return services;
}

function findDrawnElements(predicate) {
  return screen.getByTestId('canvas-plan').queryAll(predicate);
}

/** The x of the first two vertical lines of the finest grid. */
function getGridLineXs() {
  const [grid] = findDrawnElements(({ props }) => /^M-?\d+ -?\d+V/.test(props.d));
  return [...grid.props.d.matchAll(/M(-?\d+) -?\d+V/g)].slice(0, 2).map(([, x]) => Number(x));
}

/** The group that translates the only item to its position. */
function getDrawnTent() {
  return screen
    .getByTestId('canvas-items')
    .queryAll(({ props }) => /^1,0,0,1,[1-9]/.test(props.matrix?.join()))[0];
}

/** The extent of the base path of the only item, which shares the grid's coordinates. */
function measureDrawnTent() {
  const coordinates = getDrawnTent()
    .children[0].props.d.match(/-?[\d.]+/g)
    .map(Number);
  const [width, length] = [0, 1].map((axis) => {
    const values = coordinates.filter((_, index) => index % 2 === axis);
    return Math.max(...values) - Math.min(...values);
  });
  return { width, length };
}

it('stores a typed 10 × 8 m outline and a 3 × 3 m tent exactly', async () => {
  const services = await createPlanWithTent();

  const { plan, items } = await leaveEditor(services);

  expect(plan.outline).toEqual(buildRectangle(10, 8));
  expect(items).toMatchObject([{ kind: 'tent', width: 3, length: 3 }]);
});

it('draws the tent exactly 3 grid cells wide and long', async () => {
  await createPlanWithTent();

  const [firstX, secondX] = getGridLineXs();

  const cellSize = secondX - firstX;
  expect(measureDrawnTent()).toEqual({ width: 3 * cellSize, length: 3 * cellSize });
});

it('shows "Outside site" once the tent is dragged out of the outline', async () => {
  await createPlanWithTent();
  expect(getCanvasTexts()).not.toContain('Outside site');

  const [x, y] = getDrawnTent().props.matrix.slice(4);
  await dragCanvas({ x, y }, { x: 10, y: 4 });

  expect(getCanvasTexts()).toContain('Outside site');
});
