import fc from 'fast-check';

import { getScaleBarBounds } from '~/features/scene/util/markerLayout';
import { toMetres, toPixels } from '~/features/scene/util/viewport';
import { getDistance } from '~/lib/geometry/point';
import { buildItem, buildRectangle } from '~/test/builders';

import { getLoupeCenter, loupeRadiusPx } from '../loupeLayout';
import { followFingers } from '../panZoom';
import { createEditorState } from '../recordSync';
import { createEditor } from './editorDriver';

const phoneSize = { width: 390, height: 500 };

function isInArea(point, { viewport, visibleArea }) {
  const { x, y } = toPixels(point, viewport);
  return x >= 0 && x <= visibleArea.width && y >= 0 && y <= visibleArea.height;
}

describe('followFingers', () => {
  const viewport = { zoom: 1, offsetX: 30, offsetY: 50 };

  function createFingers(spanPx) {
    return [-0.5, 0.5].map((side) => ({ x: 200 + side * spanPx, y: 300 }));
  }

  it('keeps the ground between the fingers in place while it zooms', () => {
    const zoomed = followFingers(viewport, createFingers(100), createFingers(200));

    expect(zoomed.zoom).toBe(2);
    expect(toMetres({ x: 200, y: 300 }, zoomed)).toEqual(toMetres({ x: 200, y: 300 }, viewport));
  });

  it.each([
    [1000, 4],
    [1, 0.25],
  ])('limits a pinch from 100 px to %d px to a zoom of %d', (spanPx, expectedZoom) => {
    expect(followFingers(viewport, createFingers(100), createFingers(spanPx)).zoom).toBe(
      expectedZoom,
    );
  });
});

it('opens with the whole site in view', () => {
  const { record } = createEditor({ outline: buildRectangle(25, 18) });

  const state = createEditorState(record, phoneSize);

  expect(record.plan.outline.every((vertex) => isInArea(vertex, state))).toBe(true);
});

it('refits the plan into the space above a taller sheet', () => {
  const editor = createEditor();

  editor.dispatch('setVisibleSize', { size: { width: 390, height: 250 } });

  expect(editor.document.outline.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('shows the whole of a panned plan once the Sun sheet is laid out', () => {
  const editor = createEditor();
  editor.dispatch('setViewport', { viewport: { zoom: 3, offsetX: 0, offsetY: 200 } });

  editor.dispatch('setOverlaySheet', { sheet: 'sun' });
  editor.dispatch('setVisibleSize', { size: editor.state.visibleArea });

  expect(editor.document.outline.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('does not move the plan before a new sheet is laid out', () => {
  const editor = createEditor();
  editor.dispatch('fitViewport');
  const { viewport } = editor.state;

  editor.dispatch('setOverlaySheet', { sheet: 'sun' });

  expect(editor.state.viewport).toBe(viewport);
});

describe('a sheet that is laid out during a touch', () => {
  function resizeDuringPress() {
    const editor = createEditor();
    editor.dispatch('fitViewport');
    const { viewport } = editor.state;
    editor.press({ x: 1, y: 1 });
    editor.dispatch('setVisibleSize', { size: { width: 390, height: 250 } });
    return { editor, viewport };
  }

  it('does not move the ground under the finger', () => {
    const { editor, viewport } = resizeDuringPress();

    expect(editor.state.viewport).toBe(viewport);
  });

  it('does not move the ground when the touch becomes a pan', () => {
    const { editor, viewport } = resizeDuringPress();

    editor.dispatch('cancelGesture');

    expect(editor.state.viewport).toBe(viewport);
  });

  it('refits the plan when the finger lifts', () => {
    const { editor } = resizeDuringPress();

    editor.dispatch('releasePointer');

    expect(editor.document.outline.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
  });
});

it('fits a tall site above the scale bar', () => {
  const editor = createEditor({ outline: buildRectangle(6, 12) });

  editor.dispatch('setVisibleSize', { size: phoneSize });

  const { viewport, visibleArea } = editor.state;
  expect(toPixels({ x: 0, y: 12 }, viewport).y).toBeLessThan(
    getScaleBarBounds(visibleArea, viewport.zoom).minY,
  );
});

it("keeps the user's zoom and pans the selection clear of a taller sheet", () => {
  const tent = buildItem({ x: 3, y: 7 });
  const editor = createEditor({ items: [tent] });
  editor.dispatch('setViewport', { viewport: { zoom: 1.2, offsetX: 0, offsetY: 200 } });
  editor.tap(tent);

  editor.dispatch('setVisibleSize', { size: { width: 390, height: 300 } });

  expect(editor.state.viewport.zoom).toBe(1.2);
  expect(isInArea({ x: 3, y: 8.5 }, editor.state)).toBe(true);
});

it('pans to an item that was dropped under the sheet', () => {
  const editor = createEditor({ items: [buildItem({ x: 3, y: 4 })] });

  editor.drag({ x: 3, y: 4 }, { x: 3, y: 18 });

  expect(isInArea({ x: 3, y: 19.5 }, editor.state)).toBe(true);
});

it('shows the whole outline again when a smaller one is undone', () => {
  const editor = createEditor({ outline: buildRectangle(40, 30) });
  editor.dispatch('setOutline', { vertices: buildRectangle(6, 6) });

  editor.dispatch('undo');

  expect(editor.document.outline.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('keeps the ground still when the sheet resizes while an outline is being drawn', () => {
  const editor = createEditor({ outline: [] });
  editor.tap({ x: 1, y: 1 });
  const { viewport } = editor.state;

  editor.dispatch('setVisibleSize', { size: phoneSize });

  expect(editor.state.viewport).toBe(viewport);
});

it('shows the whole of a drawn outline above the Place sheet', () => {
  const editor = createEditor({ outline: [] });
  const vertices = buildRectangle(10, 8);
  for (const vertex of [...vertices, vertices[0]]) editor.tap(vertex);

  editor.dispatch('setMode', { mode: 'place' });
  editor.dispatch('setVisibleSize', { size: phoneSize });

  expect(vertices.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('shows the loupe on screen and clear of the finger wherever a vertex is dragged', () => {
  const fingerRadiusPx = 40;
  const vertices = fc.record({ x: fc.nat(phoneSize.width), y: fc.nat(phoneSize.height) });

  fc.assert(
    fc.property(vertices, (vertex) => {
      const center = getLoupeCenter(vertex, { x: 0, y: 0, ...phoneSize });

      expect(getDistance(center, vertex)).toBeGreaterThan(loupeRadiusPx + fingerRadiusPx);
      expect(Math.min(center.x, center.y, phoneSize.width - center.x)).toBeGreaterThanOrEqual(
        loupeRadiusPx,
      );
    }),
  );
});
