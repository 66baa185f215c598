import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildItem, buildRectangle } from '~/test/builders';
import {
  dragCanvas,
  fingers,
  getCanvasTexts,
  getCanvasView,
  leaveEditor,
  openEditor,
  tapCanvas,
  toCanvasPixels,
} from '~/test/canvas';
import { fillField, press } from '~/test/interactions';

const tent = buildItem({ x: 3, y: 4 });

function offsetBy(point, x, y) {
  return { x: point.x + x, y: point.y + y };
}

/** The first finger is already down at `first`. Doubles the distance between the fingers. */
async function pinchFrom(first) {
  const second = { ...offsetBy(first, 100, 0), id: 1 };
  await fingers.down(first, second);
  await fingers.move(offsetBy(first, -50, 0), offsetBy(second, 50, 0));
  await fingers.up(second);
  await fingers.up(first);
}

describe('a pinch', () => {
  it('zooms about the fingers', async () => {
    await openEditor();
    const { scale } = getCanvasView();
    const center = toCanvasPixels({ x: 2, y: 2 });

    await fingers.down(offsetBy(center, -50, 0));
    await pinchFrom(offsetBy(center, -50, 0));

    expect(getCanvasView().scale).toBeCloseTo(2 * scale);
    expect(toCanvasPixels({ x: 2, y: 2 }).x).toBeCloseTo(center.x);
  });

  it('moves nothing, even after its first finger began to drag an item', async () => {
    const services = await openEditor({ items: [tent] });
    const draggedTo = offsetBy(toCanvasPixels(tent), 30, 0);

    await fingers.down(toCanvasPixels(tent));
    await fingers.move(draggedTo);
    await pinchFrom(draggedTo);

    expect((await leaveEditor(services)).items).toEqual([tent]);
  });

  it('selects nothing', async () => {
    await openEditor({ items: [tent] });

    await fingers.down(toCanvasPixels(tent));
    await pinchFrom(toCanvasPixels(tent));

    expect(screen.queryByTestId('selection-frame')).toBeNull();
  });

  it('adds no vertex', async () => {
    const services = await openEditor({ outline: [] });

    await fingers.down({ x: 200, y: 200 });
    await pinchFrom({ x: 200, y: 200 });

    expect((await leaveEditor(services)).draftVertices).toEqual([]);
  });

  it('does not jump when its first finger lifts and the other one moves on', async () => {
    await openEditor();
    const view = getCanvasView();
    const first = { x: 100, y: 200 };
    const second = { x: 300, y: 400, id: 1 };

    await fingers.down(first);
    await fingers.down(first, second);
    await fingers.up(first);
    await fingers.move({ ...second, x: 305 });
    await fingers.up(second);

    expect(getCanvasView().offsetX).toBeCloseTo(view.offsetX + 5);
    expect(getCanvasView().offsetY).toBeCloseTo(view.offsetY);
  });
});

it('pans with one finger on empty ground', async () => {
  await openEditor({ items: [tent] });
  const target = toCanvasPixels({ x: 6, y: 5 });

  await dragCanvas({ x: 8, y: 6 }, { x: 6, y: 5 });

  expect(toCanvasPixels({ x: 8, y: 6 })).toEqual({
    x: expect.closeTo(target.x),
    y: expect.closeTo(target.y),
  });
});

it('returns to the fitted view with the refit button', async () => {
  await openEditor();
  const fittedView = getCanvasView();
  await dragCanvas({ x: 8, y: 6 }, { x: 1, y: 1 });

  await press('Fit the plan to the screen');

  expect(getCanvasView()).toEqual(fittedView);
});

it('has no refit button over a fitted plan', async () => {
  await openEditor({ items: [tent] });

  expect(screen.queryByRole('button', { name: 'Fit the plan to the screen' })).toBeNull();
});

it('leaves no edit when the system cancels a drag', async () => {
  const services = await openEditor({ items: [tent] });

  await fingers.down(toCanvasPixels(tent));
  await fingers.move(toCanvasPixels({ x: 7, y: 4 }));
  await fingers.cancel();

  expect((await leaveEditor(services)).items).toEqual([tent]);
});

describe('a drag of the rotate handle', () => {
  /** The handle is behind the tent. The touch ends at the tent's right. */
  async function beginQuarterTurn() {
    await openEditor({ items: [tent] });
    await tapCanvas(tent);
    await fingers.down(offsetBy(toCanvasPixels({ x: 3, y: 2.5 }), 0, -38));
    await fingers.move(toCanvasPixels({ x: 4, y: 2 }));
    const { props } = screen.getByTestId('selection-frame');
    await fingers.move(toCanvasPixels({ x: 6, y: 4 }));
    await act(async () => jest.advanceTimersByTime(20));
    return props;
  }

  it("rotates the item's view", async () => {
    await beginQuarterTurn();

    expect(getAnimatedStyle(screen.getByTestId('canvas-turned')).transform).toEqual([
      { rotate: '90deg' },
    ]);
  });

  it('does not redraw the item', async () => {
    const frameProps = await beginQuarterTurn();

    expect(screen.getByTestId('selection-frame').props).toBe(frameProps);
  });
});

it('shows the distance from a tapped item to the nearest edge', async () => {
  await openEditor({ items: [tent] });

  await tapCanvas(tent);

  expect(getCanvasTexts()).toContain('1.5 m');
});

describe('while an item moves', () => {
  async function holdTentAt(point) {
    const services = await openEditor({ items: [tent, buildItem({ x: 8, y: 5.5 })] });
    await fingers.down(toCanvasPixels(tent));
    await fingers.move(toCanvasPixels(point));
    return services;
  }

  it('shows its distances to the nearest edge and to its neighbour', async () => {
    await holdTentAt({ x: 2.4, y: 4.5 });

    expect(getCanvasTexts()).toEqual(expect.arrayContaining(['0.9 m', '2.6 m']));
  });

  it('draws a line to the item that it aligns with', async () => {
    await holdTentAt({ x: 3, y: 5.45 });

    expect(screen.getByTestId('alignment-lines')).toBeOnTheScreen();
  });

  it('plays a tick when it aligns', async () => {
    const services = await holdTentAt({ x: 3, y: 5.45 });

    expect(services.haptics.played).toEqual(['tick']);
  });
});

it('warns about an overlap before the finger lifts', async () => {
  await openEditor({ items: [tent, buildItem({ x: 8, y: 4 })] });

  await fingers.down(toCanvasPixels(tent));
  await fingers.move(toCanvasPixels({ x: 6, y: 4 }));

  expect(getCanvasTexts()).toContain('Overlapping');
});

it('withdraws an overlap warning when the drag moves on', async () => {
  await openEditor({ items: [tent, buildItem({ x: 8, y: 4 })] });
  await fingers.down(toCanvasPixels(tent));
  await fingers.move(toCanvasPixels({ x: 6, y: 4 }));

  await fingers.move(toCanvasPixels({ x: 4, y: 4 }));

  expect(getCanvasTexts()).not.toContain('Overlapping');
});

describe('in Outline mode', () => {
  async function openOutline(overrides) {
    const services = await openEditor(overrides);
    await press('Outline', 'radio');
    return services;
  }

  async function holdCornerAt(point) {
    await fingers.down(toCanvasPixels({ x: 10, y: 8 }));
    await fingers.move(toCanvasPixels(point));
  }

  it('shows a dragged vertex in a loupe beside the finger', async () => {
    await openOutline();

    await holdCornerAt({ x: 10, y: 6 });

    expect(screen.getByTestId('vertex-loupe')).toBeOnTheScreen();
  });

  it('updates the edge lengths before the finger lifts', async () => {
    await openOutline();

    await holdCornerAt({ x: 10, y: 6 });

    expect(getCanvasTexts()).toEqual(['10 m', '6 m', '10.2 m', '8 m']);
  });

  it('sets a tapped length to the typed value', async () => {
    const services = await openOutline();

    await tapCanvas({ x: 5, y: 0 });
    await fillField('Length', '１２,５');
    await press('Save');

    expect((await leaveEditor(services)).plan.outline).toEqual(buildRectangle(12.5, 8));
  });

  it('keeps the dialog open when the typed length would make edges cross', async () => {
    const hook = [
      [0, 0],
      [4, 0],
      [5, 3],
      [7, -2],
      [9, 6],
      [0, 7],
    ];
    await openOutline({ outline: hook.map(([x, y]) => ({ x, y })) });

    await tapCanvas({ x: 2, y: 0 });
    await fillField('Length', '7');
    await press('Save');

    expect(await screen.findByText('Edges cross')).toBeOnTheScreen();
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('7');
  });

  it('names the cause on a second line when an outline has too few corners', async () => {
    await openEditor({ outline: [], draftVertices: buildRectangle(6, 6).slice(0, 2) });

    await tapCanvas({ x: 0, y: 0 });

    expect(screen.getByText('Edges cross')).toBeOnTheScreen();
    expect(screen.getByText('An outline needs at least 3 corners.')).toBeOnTheScreen();
  });

  it('dismisses a rejection when it is tapped', async () => {
    await openEditor({ outline: [], draftVertices: buildRectangle(6, 6).slice(0, 2) });
    await tapCanvas({ x: 0, y: 0 });

    await fireEvent.press(screen.getByText('Edges cross'));

    expect(screen.queryByText('Edges cross')).not.toBeOnTheScreen();
  });

  it('plays a tick for a snap and another haptic for a rejection', async () => {
    const services = await openOutline();

    await dragCanvas({ x: 10, y: 8 }, { x: 5, y: -2 });

    expect(services.haptics.played).toEqual(['tick', 'rejection']);
  });
});
