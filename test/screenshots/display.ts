const layoutDurationMs = 500;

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
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  window.textScaleAnimations?.forEach((animation) => animation.cancel());
  if (fontScale === 1) return;
  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
  const keyframes = elements.map((element) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length) => length.replace(/[\d.]+/, (value) => value * scale);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  });
  window.textScaleAnimations = elements.map((element, index) =>
    element.animate(keyframes[index], { fill: 'forwards' }),
  );
}

/** Resizes the viewport, scales the text and waits for the app's layout. */
export async function applyDisplay(page, { width, height, fontScale }) {
  await page.setViewportSize({ width, height });
  await page.evaluate((scale) => {
    window.fontScale = scale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.evaluate(scaleText, fontScale);
  await page.waitForTimeout(layoutDurationMs);
}
