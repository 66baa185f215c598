/** A finger that lifts while moving starts a fling, during which Chromium discards the next tap. */
const holdDurationMs = 200;

/** Real touch input through the DevTools protocol. Points are `{ x, y }` in page pixels. */
export async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);

  async function dispatch(type, points) {
    // A locator's `tap` waits for the double-tap guard by itself; a raw touch would land on it.
    if (type === 'touchStart') await waitForDoubleTapGuard(page);
    const touchPoints = points.map((point, id) => ({ id, ...point }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Moves fingers that are already down from `starts` to `ends`. */
  async function slide(starts, ends, stepCount = 10) {
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      const points = starts.map((start, index) => ({
        x: start.x + (ends[index].x - start.x) * fraction,
        y: start.y + (ends[index].y - start.y) * fraction,
      }));
      await dispatch('touchMove', points);
    }
  }

  async function swipe(starts, ends, stepCount) {
    await dispatch('touchStart', starts);
    await slide(starts, ends, stepCount);
    if (stepCount !== 0) await page.waitForTimeout(holdDurationMs);
    await dispatch('touchEnd', []);
  }

  return {
    dispatch,
    slide,
    tap: (point) => swipe([point], [point], 0),
    drag: (start, end, stepCount) => swipe([start], [end], stepCount),
    pinch: swipe,
  };
}

export function waitForDoubleTapGuard(page) {
  return page.getByTestId('touch-blocker').first().waitFor({ state: 'detached' });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The centre once it has not moved for `restDurationMs`, for a control that slides into view. */
export async function getRestingCenter(locator, restDurationMs = 600) {
  let center = await getCenter(locator);
  for (;;) {
    await locator.page().waitForTimeout(restDurationMs);
    await waitForIdle(locator.page());
    const previousCenter = center;
    center = await getCenter(locator);
    if (center.x === previousCenter.x && center.y === previousCenter.y) return center;
  }
}

/** Resolves once the page has run its pending renders. Chromium can withhold an idle period. */
export function waitForIdle(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(() => resolve(), { timeout: 2000 })),
      ),
  );
}
