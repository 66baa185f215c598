import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '~/app/App';
import { createFakeServices } from '~/dev/fakes/fakeServices';
import { seedStorage } from '~/dev/seed';
import { buildItem, buildPlanRecord, buildRectangle } from '~/test/builders';
import { fingers, openPlan, toCanvasPixels } from '~/test/canvas';
import { press } from '~/test/interactions';

const items = Array.from({ length: 200 }, (_, index) =>
  buildItem({ x: 3 + 4 * (index % 20), y: 3 + 4 * Math.floor(index / 20), z: index }),
);

/** One tent with its handles, notes and shadows. The 200 tents alone have over 1,000 elements. */
const maxDragElementCount = 40;

async function openLargePlan() {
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
  // Lets the Plans list finish its deferred batches, whose commits would count too.
  await act(async () => jest.advanceTimersByTime(1000));
  onCommit.mockClear();
  return onCommit;
}

/** A host element gets a new props object whenever the component that creates it renders. */
async function countRenderedElements(interact) {
  const getAllProps = () => screen.container.queryAll(() => true).map(({ props }) => props);
  const previousProps = new Set(getAllProps());
  await interact();
  return getAllProps().filter((props) => !previousProps.has(props)).length;
}

async function countDragFrameElements() {
  const start = toCanvasPixels(items[110]);
  await fingers.down(start);
  await fingers.move({ x: start.x + 10, y: start.y });
  return countRenderedElements(() => fingers.move({ x: start.x + 12, y: start.y }));
}

describe('with 200 items', () => {
  it('a pan commits nothing until the finger lifts', async () => {
    const onCommit = await openLargePlan();
    const start = toCanvasPixels({ x: 40, y: -8 });

    await fingers.down(start);
    await fingers.move({ x: start.x + 40, y: start.y });
    await fingers.move({ x: start.x + 80, y: start.y });
    expect(onCommit).not.toHaveBeenCalled();

    await fingers.up(start);
    expect(onCommit).toHaveBeenCalled();
  });

  it('a pinch that starts on an item commits nothing until both fingers lift', async () => {
    const onCommit = await openLargePlan();
    const first = toCanvasPixels(items[110]);
    const second = { x: first.x + 100, y: first.y, id: 1 };

    await fingers.down(first);
    await fingers.down(first, second);
    await fingers.move(first, { ...second, x: first.x + 200 });
    await fingers.up(second);
    expect(onCommit).not.toHaveBeenCalled();

    await fingers.up(first);
    expect(onCommit).toHaveBeenCalled();
  });

  it('an autosave does not redraw the hidden Plans list', async () => {
    await openLargePlan();
    const start = toCanvasPixels(items[110]);
    const end = { x: start.x + 20, y: start.y };
    await fingers.down(start);
    await fingers.move(end);
    await fingers.up(end);

    expect(await countRenderedElements(() => act(async () => jest.advanceTimersByTime(1000)))).toBe(
      0,
    );
  });

  it('a frame of a drag renders only the dragged item and its overlays', async () => {
    await openLargePlan();

    const elementCount = await countDragFrameElements();

    expect(elementCount).toBeGreaterThan(0);
    expect(elementCount).toBeLessThan(maxDragElementCount);
  });

  it('a frame of a drag under the Sun overlay renders no more than that', async () => {
    await openLargePlan();
    await press('Sun');

    expect(await countDragFrameElements()).toBeLessThan(maxDragElementCount);
  });
});
