import { rm, writeFile } from 'node:fs/promises';

import { translators } from '~/lib/i18n/translator';

import { test } from '../e2e/preview';
import { auditPage } from './auditPage';
import { applyDisplay, parseDisplay, waitUntilSettled } from './display';

/** A scenario is driven on the first display, and each state is captured on all of them. */
const [mainDisplay, ...otherDisplays] = (process.env.SCREEN_SIZES ?? '390x844')
  .split(',')
  .map(parseDisplay);

const variants = [
  { language: 'en', colorScheme: 'light' },
  { language: 'zh-TW', colorScheme: 'dark' },
  { language: 'en', colorScheme: 'dark' },
  { language: 'zh-TW', colorScheme: 'light' },
];

const animationDurationMs = 500;
const keyboardHeightPx = 290;
/** Expo shows its indicator whenever a file in the project changes, a screenshot included. */
const hiddenRefreshIndicatorCss = '.__expo_fast_refresh { display: none !important; }';

async function saveScreenshot(page, basePath) {
  await page.screenshot({ path: `${basePath}.png`, style: hiddenRefreshIndicatorCss });
  const findings = await page.evaluate(auditPage);
  if (findings.length > 0) await writeFile(`${basePath}.txt`, `${findings.join('\n')}\n`);
  else await rm(`${basePath}.txt`, { force: true });
}

/** Runs in the page. Outside a dialog, `ScrollBody` keeps room under a field for its error. */
function scrollAboveKeyboard(field) {
  const clearancePx = 44 * Math.min(window.fontScale, 1.5);
  if (!field.closest('[role=dialog]')) field.style.scrollMarginBottom = `${clearancePx}px`;
  field.scrollIntoView({ block: 'nearest' });
}

async function captureDisplays(page, fileName) {
  await page.waitForTimeout(animationDurationMs);
  await waitUntilSettled(page);
  await saveScreenshot(page, `screenshots/${mainDisplay.name}/${fileName}`);
  if (otherDisplays.length === 0) return;

  const focusedField = page.locator('input:focus, textarea:focus');
  for (const display of otherDisplays) {
    await applyDisplay(page, display);
    await saveScreenshot(page, `screenshots/${display.name}/${fileName}`);
    if ((await focusedField.count()) === 0) continue;

    await applyDisplay(page, { ...display, height: display.height - keyboardHeightPx });
    await focusedField.evaluate(scrollAboveKeyboard);
    await saveScreenshot(page, `screenshots/${display.name}-keyboard/${fileName}`);
  }
  await applyDisplay(page, mainDisplay);
}

/**
 * Runs `visitStates({ page, t, language, capture })` in each language and colour scheme.
 * `capture(name)` writes screenshots/<display>/<name>.<language>.<colour scheme>.png, and the
 * findings of `auditPage` to a .txt file beside it.
 */
export function defineScenario(title, visitStates) {
  const { width, height } = mainDisplay;
  for (const { language, colorScheme } of variants) {
    test.describe(() => {
      test.use({ locale: language, colorScheme, viewport: { width, height } });
      test(`${title} @${language}-${colorScheme}`, async ({ page }) => {
        test.slow(otherDisplays.length > 0);
        const capture = (name) => captureDisplays(page, `${name}.${language}.${colorScheme}`);
        await visitStates({ page, t: translators[language], language, capture });
      });
    });
  }
}
