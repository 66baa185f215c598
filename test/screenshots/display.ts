/** Parses "320x568", or "320x568@2" for a system font scale of 2. */
export function parseDisplay(name) {
  const [width, height, fontScale = 1] = name.split(/[x@]/).map(Number);
  return { name, width, height, fontScale };
}

/**
 * Runs in the page. Scales each text as a phone does, up to the `maxFontSizeMultiplier` of its
 * component. An animation overrides the style without touching the attributes that React owns.
 */
function scaleText(fontScale) {
  // An element's own fiber may hold the previous render's props, so this starts at the root.
  const maxScaleByElement = new Map();
  function collectMaxScales(firstFiber, inheritedScale) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const maxScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier || inheritedScale;
      maxScaleByElement.set(fiber.stateNode, maxScale);
      collectMaxScales(fiber.child, maxScale);
    }
  }

  window.textScaleAnimations?.forEach((animation) => animation.cancel());
  if (fontScale === 1) return;
  const root = document.getElementById('root');
  const rootKey = Object.keys(root).find((key) => key.startsWith('__reactContainer'));
  collectMaxScales(root[rootKey].stateNode.current, Infinity);
  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
  const keyframes = elements.map((element) => {
    const scale = Math.min(fontScale, maxScaleByElement.get(element) ?? Infinity);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length) => length.replace(/[\d.]+/, (value) => value * scale);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  });
  window.textScaleAnimations = elements.map((element, index) =>
    element.animate(keyframes[index], { fill: 'forwards' }),
  );
}

/** Waits until the page has not changed for a few frames. One that never rests gets a timeout. */
export function waitUntilSettled(page) {
  return page.evaluate(async () => {
    const minQuietFrameCount = 6;
    // A loading state must be captured before it ends.
    const timeoutMs = document.querySelector('[role=progressbar]') ? 1000 : 8000;
    const deadlineMs = performance.now() + timeoutMs;
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => (quietFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (quietFrameCount++ < minQuietFrameCount && performance.now() < deadlineMs) {
      await new Promise(requestAnimationFrame);
      // A background render changes nothing until it ends, but it leaves no idle time.
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
    }
    observer.disconnect();
  });
}

/** Resizes the viewport, scales the text and waits for the app's layout. */
export async function applyDisplay(page, { width, height, fontScale }) {
  await page.setViewportSize({ width, height });
  await page.evaluate((scale) => {
    window.fontScale = scale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  // The resize may mount other texts, which need the scale too.
  if (fontScale !== 1) await waitUntilSettled(page);
  await page.evaluate(scaleText, fontScale);
  await waitUntilSettled(page);
}
