import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { App } from '~/app/App';
import { createFakeServices } from '~/dev/fakes/fakeServices';
import { seedStorage } from '~/dev/seed';
import { buildItem, buildPlanRecord, buildRectangle } from '~/test/builders';
import { fingers, getCanvasView, openPlan, toCanvasPixels } from '~/test/canvas';
import { press } from '~/test/interactions';

const staticLayerIds = ['canvas-ground', 'canvas-items', 'canvas-overlay'];

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** A host element gets a new props object whenever the component that creates it renders. */
async function countChangedElements(testIds, interact) {
  const getAllProps = () =>
    testIds.flatMap((testId) =>
      screen
        .getByTestId(testId)
        .queryAll(() => true)
        .map(({ props }) => props),
    );
  const previousProps = new Set(getAllProps());
  await interact();
  return getAllProps().filter((props) => !previousProps.has(props)).length;
}

describe.each([20, 200])('with %d items', (itemCount) => {
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItem({ x: 3 + 4 * (index % 20), y: 3 + 4 * Math.floor(index / 20), z: index }),
  );

  async function openProfiledPlan() {
    const services = createFakeServices();
    const record = buildPlanRecord({ outline: buildRectangle(82, 42), items });
    await seedStorage(services.keyValueStorage, { plans: [record] });
    const onCommit = jest.fn();
    await render(
      <Profiler id="app" onRender={onCommit}>
        <App services={services} />
      </Profiler>,
    );
    await openPlan();
    // The Plans list renders its remaining rows on a timer, and those commits would count too.
    await advanceTime(1000);
    onCommit.mockClear();
    return onCommit;
  }

  /** Returns a function that moves the touch to `offsetPx` below its start. */
  async function beginTouch(point) {
    const { x, y } = toCanvasPixels(point);
    await fingers.down({ x, y });
    const moveTouch = (offsetPx) => fingers.move({ x, y: y + offsetPx });
    await moveTouch(10);
    return moveTouch;
  }

  const emptyGround = { x: 40, y: -8 };

  it('a pan commits no render until its release', async () => {
    const onCommit = await openProfiledPlan();

    const moveTouch = await beginTouch(emptyGround);
    await moveTouch(80);
    expect(onCommit).not.toHaveBeenCalled();

    await fingers.up({ x: 0, y: 0 });
    expect(onCommit).toHaveBeenCalled();
  });

  it('a frame of a pan changes no SVG node', async () => {
    await openProfiledPlan();
    const moveTouch = await beginTouch(emptyGround);

    expect(await countChangedElements(['canvas-plan'], () => moveTouch(80))).toBe(0);
  });

  it('a pan redraws when an undrawn edge would show', async () => {
    await openProfiledPlan();
    const { offsetY } = getCanvasView();
    const moveTouch = await beginTouch(emptyGround);

    await moveTouch(150);
    await moveTouch(180);

    expect(getCanvasView().offsetY).toBeCloseTo(offsetY + 150);
  });

  it('a pinch that starts on an item commits no render until both touches end', async () => {
    const onCommit = await openProfiledPlan();
    const first = toCanvasPixels(items[10]);
    const second = { x: first.x + 100, y: first.y, id: 1 };

    await fingers.down(first);
    await fingers.down(first, second);
    await fingers.move(first, { ...second, x: first.x + 200 });
    await fingers.up(second);
    expect(onCommit).not.toHaveBeenCalled();

    await fingers.up(first);
    expect(onCommit).toHaveBeenCalled();
  });

  it('a frame of a drag changes no node of the static layers or of the dragged item', async () => {
    await openProfiledPlan();
    const moveTouch = await beginTouch(items[10]);

    const layerIds = [...staticLayerIds, 'canvas-dragged'];
    expect(await countChangedElements(layerIds, () => moveTouch(25))).toBe(0);
  });

  it("a dragged item's view is translated by the touch's displacement", async () => {
    await openProfiledPlan();
    const moveTouch = await beginTouch(items[10]);

    await moveTouch(-60);
    await advanceTime(20);

    expect(getAnimatedStyle(screen.getByTestId('canvas-dragged')).transform).toEqual([
      { translateX: expect.closeTo(0) },
      { translateY: expect.closeTo(-60, 0) },
    ]);
  });

  it('a frame of a drag with Sun open changes no node of the static layers', async () => {
    await openProfiledPlan();
    await press('Sun');
    const moveTouch = await beginTouch(items[10]);

    expect(await countChangedElements(staticLayerIds, () => moveTouch(25))).toBe(0);
  });

  describe('Play', () => {
    async function countPlayChanges(layerIds) {
      await openProfiledPlan();
      await press('Sun');
      await press(/^Play/);
      await advanceTime(300);
      return countChangedElements(layerIds, () => advanceTime(300));
    }

    it('changes no node of the static layers', async () => {
      expect(await countPlayChanges(staticLayerIds)).toBe(0);
    });

    it('changes the shadows', async () => {
      expect(await countPlayChanges(['canvas-UnderItems'])).toBeGreaterThan(0);
    });
  });

  it('an autosave does not redraw the hidden Plans list', async () => {
    await openProfiledPlan();
    await beginTouch(items[10]);
    await fingers.up({ x: 0, y: 0 });
    await advanceTime(600);
    const getAllProps = () => screen.container.queryAll(() => true).map(({ props }) => props);
    const previousProps = new Set(getAllProps());

    await advanceTime(600);

    expect(getAllProps().filter((props) => !previousProps.has(props))).toEqual([]);
  });
});
