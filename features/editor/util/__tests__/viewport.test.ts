import fc from 'fast-check';

import { getControlBounds } from '~/features/scene/util/controlBounds';
import { toPlanPoint, toScreenBounds, toScreenPoint } from '~/features/scene/util/viewport';
import { doBoundsOverlap, getBounds } from '~/lib/geometry/bounds';
import { buildItem, buildRectangle } from '~/test/builders';

import { getLoupeCenter, loupeRadiusPx } from '../loupeLayout';
import { applyPanZoom, showsUndrawnEdge } from '../panZoom';
import { createEditorState } from '../recordSync';
import { resizeHandleRadiusPx, selectionPaddingPx } from '../touchTolerances';
import { createEditor } from './editorDriver';

const phoneSize = { width: 390, height: 500 };

function isInArea(point, { viewport, visibleArea }) {
  const { xPx, yPx } = toScreenPoint(point, viewport);
  return xPx >= 0 && xPx <= visibleArea.width && yPx >= 0 && yPx <= visibleArea.height;
}

describe('applyPanZoom', () => {
  const viewport = { zoom: 1, offsetX: 30, offsetY: 50 };

  function createTouches(spanPx) {
    return [-0.5, 0.5].map((side) => ({ xPx: 200 + side * spanPx, yPx: 300 }));
  }

  it('keeps the ground between the fingers in place while it zooms', () => {
    const midpoint = { xPx: 200, yPx: 300 };

    const zoomed = applyPanZoom(viewport, createTouches(100), createTouches(200));

    expect(zoomed.zoom).toBe(2);
    expect(toPlanPoint(midpoint, zoomed)).toEqual(toPlanPoint(midpoint, viewport));
  });

  it.each([
    [1000, 4],
    [1, 0.25],
  ])('limits a pinch from 100 px to %d px to a zoom of %d', (spanPx, expectedZoom) => {
    expect(applyPanZoom(viewport, createTouches(100), createTouches(spanPx)).zoom).toBe(
      expectedZoom,
    );
  });

  it('does not jump to 0.25× from a smaller fitted zoom', () => {
    const touches = createTouches(100);

    expect(applyPanZoom({ ...viewport, zoom: 0.1 }, touches, touches).zoom).toBe(0.1);
  });
});

it.each([
  ['a pan within the overdraw', { offsetX: 90 }, false],
  ['a pan to the right', { offsetX: 110 }, true],
  ['a pan upwards', { offsetY: -110 }, true],
  ['a zoom in', { zoom: 3 }, false],
  ['a zoom out', { zoom: 0.5 }, true],
])('detects whether %s shows an undrawn edge', (_name, changes, expected) => {
  const drawnViewport = { zoom: 1, offsetX: 0, offsetY: 0 };

  expect(showsUndrawnEdge({ ...drawnViewport, ...changes }, drawnViewport, phoneSize)).toBe(
    expected,
  );
});

it('opens with the whole site in view', () => {
  const { record } = createEditor({ outline: buildRectangle(25, 18) });

  const state = createEditorState(record, phoneSize);

  expect(record.plan.outline.every((vertex) => isInArea(vertex, state))).toBe(true);
});

it('refits the plan into the space above a taller sheet', () => {
  const editor = createEditor();

  editor.dispatch('setVisibleSize', { width: 390, height: 250 });

  expect(editor.document.outline.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('shows the whole of a panned plan once the Sun sheet is laid out', () => {
  const editor = createEditor();
  editor.dispatch('setViewport', { zoom: 3, offsetX: 0, offsetY: 200 });

  editor.dispatch('openSheet', 'sun');
  editor.dispatch('setVisibleSize', editor.state.visibleArea);

  expect(editor.document.outline.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('does not move the plan before a new sheet is laid out', () => {
  const editor = createEditor();
  editor.dispatch('fitViewport');
  const { viewport } = editor.state;

  editor.dispatch('openSheet', 'sun');

  expect(editor.state.viewport).toBe(viewport);
});

describe('a sheet that is laid out during a touch', () => {
  function resizeDuringPress() {
    const editor = createEditor();
    editor.dispatch('fitViewport');
    const { viewport } = editor.state;
    editor.press({ x: 1, y: 1 });
    editor.dispatch('setVisibleSize', { width: 390, height: 250 });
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
});

it.each([
  [10, 8, 320, 200],
  [6, 12, 390, 500],
  [20, 6, 320, 235],
  [10, 10, 390, 380],
])('fits %d × %d m in %d × %d px clear of the north arrow', (widthM, lengthM, width, height) => {
  const editor = createEditor({ outline: buildRectangle(widthM, lengthM) });

  editor.dispatch('setVisibleSize', { width, height });

  const { viewport, visibleArea } = editor.state;
  const siteBounds = toScreenBounds(getBounds(editor.document.outline), viewport);
  const [arrowBounds] = getControlBounds(visibleArea, viewport.zoom);
  expect(doBoundsOverlap(siteBounds, arrowBounds)).toBe(false);
});

it('shows the whole of a 60 × 40 m site on the smallest phone', () => {
  const editor = createEditor({ outline: [] });
  editor.dispatch('setVisibleSize', { width: 320, height: 220 });

  editor.dispatch('setOutline', buildRectangle(60, 40));

  expect(editor.document.outline.filter((vertex) => isInArea(vertex, editor.state))).toHaveLength(
    4,
  );
});

describe('when selecting an item makes the sheet taller', () => {
  function selectItemAt(y) {
    const table = buildItem({ kind: 'table', x: 5, y });
    const editor = createEditor({ items: [table] });
    editor.dispatch('setVisibleSize', phoneSize);
    const { viewport } = editor.state;
    editor.tap(table);
    editor.dispatch('setVisibleSize', { width: 390, height: 300 });
    return { editor, viewport };
  }

  it('keeps the plan still', () => {
    const { editor, viewport } = selectItemAt(2);

    expect(editor.state.viewport).toBe(viewport);
  });

  it('pans without zooming if the sheet would cover the item', () => {
    const { editor, viewport } = selectItemAt(7);

    expect(editor.state.viewport.zoom).toBe(viewport.zoom);
    expect(isInArea({ x: 5, y: 7.35 }, editor.state)).toBe(true);
  });
});

it("keeps the user's zoom and pans the selection clear of a taller sheet", () => {
  const tent = buildItem({ x: 3, y: 7 });
  const editor = createEditor({ items: [tent] });
  editor.dispatch('setViewport', { zoom: 1.2, offsetX: 0, offsetY: 200 });
  editor.tap(tent);

  editor.dispatch('setVisibleSize', { width: 390, height: 300 });

  expect(editor.state.viewport.zoom).toBe(1.2);
  expect(isInArea({ x: 3, y: 8.5 }, editor.state)).toBe(true);
});

it("pans the selection's lower handles clear of a sheet that ends just below the item", () => {
  const tent = buildItem({ x: 3, y: 7 });
  const editor = createEditor({ items: [tent] });
  editor.dispatch('setViewport', { zoom: 1, offsetX: 0, offsetY: 0 });
  editor.tap(tent);
  const getTentBottomPx = () => toScreenPoint({ x: 3, y: 8.5 }, editor.state.viewport).yPx;
  const height = getTentBottomPx() + 2;

  editor.dispatch('setVisibleSize', { width: 390, height });

  expect(height - getTentBottomPx()).toBeGreaterThan(selectionPaddingPx + resizeHandleRadiusPx);
});

it('pans to an item that was dropped under the sheet', () => {
  const editor = createEditor({ items: [buildItem({ x: 3, y: 4 })] });

  editor.drag({ x: 3, y: 4 }, { x: 3, y: 18 });

  expect(isInArea({ x: 3, y: 19.5 }, editor.state)).toBe(true);
});

it('shows the whole outline again when a smaller one is undone', () => {
  const editor = createEditor({ outline: buildRectangle(40, 30) });
  editor.dispatch('setOutline', buildRectangle(6, 6));

  editor.dispatch('undo');

  expect(editor.document.outline.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('keeps the ground still when the sheet resizes while an outline is being drawn', () => {
  const editor = createEditor({ outline: [] });
  editor.tap({ x: 1, y: 1 });
  const { viewport } = editor.state;

  editor.dispatch('setVisibleSize', phoneSize);

  expect(editor.state.viewport).toBe(viewport);
});

it('shows the whole of a drawn outline above the Place sheet', () => {
  const editor = createEditor({ outline: [] });
  const vertices = buildRectangle(10, 8);
  for (const vertex of [...vertices, vertices[0]]) editor.tap(vertex);

  editor.dispatch('setMode', 'place');
  editor.dispatch('setVisibleSize', phoneSize);

  expect(vertices.every((vertex) => isInArea(vertex, editor.state))).toBe(true);
});

it('shows the loupe on screen and clear of the finger wherever a vertex is dragged', () => {
  const fingerRadiusPx = 40;
  const vertices = fc.record({ xPx: fc.nat(phoneSize.width), yPx: fc.nat(phoneSize.height) });

  fc.assert(
    fc.property(vertices, (vertex) => {
      const center = getLoupeCenter(vertex, phoneSize);

      expect(Math.hypot(center.xPx - vertex.xPx, center.yPx - vertex.yPx)).toBeGreaterThan(
        loupeRadiusPx + fingerRadiusPx,
      );
      expect(Math.min(center.xPx, center.yPx, phoneSize.width - center.xPx)).toBeGreaterThanOrEqual(
        loupeRadiusPx,
      );
    }),
  );
});

it('keeps bounds that a tool shows when the sheet is laid out again', () => {
  const editor = createEditor();
  editor.dispatch('showBounds', { minX: 100, minY: 100, maxX: 130, maxY: 120 });

  editor.dispatch('setVisibleSize', editor.state.visibleArea);

  expect(isInArea({ x: 130, y: 120 }, editor.state)).toBe(true);
});
