import { expect } from './preview';
import { createTouchscreen, waitForIdle } from './touch';

/** Opens the plan with this name from the Plans list. */
export async function openPlan(page, name = 'Midsummer') {
  await page.getByRole('button', { name: new RegExp(`^${name},`) }).tap();
  await page.getByTestId('canvas-area').waitFor();
}

/** Drives the editor's canvas with real touches. Points are in plan metres. */
export async function createCanvasDriver(page) {
  const touchscreen = await createTouchscreen(page);

  /** The drawn transform from plan metres to page pixels. */
  function readView() {
    return page.getByTestId('canvas-metres').evaluate((group) => {
      const { a, e, f } = group.getScreenCTM();
      return { scale: a, offsetX: e, offsetY: f };
    });
  }

  /** Waits until a refit has ended. */
  async function getView() {
    const views = [];
    await expect
      .poll(
        async () => {
          // A refit follows the sheet's layout.
          await waitForIdle(page);
          views.push(JSON.stringify(await readView()));
          return views.length >= 3 && new Set(views.slice(-3)).size === 1;
        },
        { intervals: [100] },
      )
      .toBe(true);
    return JSON.parse(views.at(-1));
  }

  async function toPagePixels(...points) {
    const { scale, offsetX, offsetY } = await getView();
    return points.map(({ x, y }) => ({ x: x * scale + offsetX, y: y * scale + offsetY }));
  }

  return {
    touchscreen,
    getView,
    toPagePixels,
    tap: async (point) => touchscreen.tap(...(await toPagePixels(point))),
    drag: async (start, end) => touchscreen.drag(...(await toPagePixels(start, end))),
  };
}
