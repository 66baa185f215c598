import { translators } from '~/lib/i18n/translator';

import { test } from '../e2e/preview';

const [width, height] = (process.env.SCREEN_SIZE ?? '390x844').split('x').map(Number);

const variants = [
  { language: 'en', colorScheme: 'light' },
  { language: 'zh-TW', colorScheme: 'dark' },
  { language: 'en', colorScheme: 'dark' },
  { language: 'zh-TW', colorScheme: 'light' },
];

const animationDurationMs = 500;

/**
 * Runs `visitStates({ page, t, language, capture })` in each language and colour scheme.
 * `capture(name)` writes screenshots/<size>/<name>.<language>.<colour scheme>.png.
 */
export function defineScenario(title, visitStates) {
  for (const { language, colorScheme } of variants) {
    test.describe(() => {
      test.use({ locale: language, colorScheme, viewport: { width, height } });
      test(`${title} @${language}-${colorScheme}`, async ({ page }) => {
        async function capture(name) {
          await page.waitForTimeout(animationDurationMs);
          await page.screenshot({
            path: `screenshots/${width}x${height}/${name}.${language}.${colorScheme}.png`,
          });
        }
        await visitStates({ page, t: translators[language], language, capture });
      });
    });
  }
}
