import { openApp, tap } from '../e2e/preview';
import { defineScenario } from './scenario';

const longestAnimationMs = 5000;

defineScenario('settings', async ({ page, t, capture }) => {
  await openApp(page, { data: {} });
  await tap(page, t('common.tabs.settings'), 'tab');
  await capture('settings');
  await tap(page, t('units.title'));
  await capture('settings-units');
  await tap(page, t('common.back'));
  await tap(page, t('settings.about.title'));
  await capture('settings-about');
  await page.getByRole('button', { name: 'Lucide' }).scrollIntoViewIfNeeded();
  await capture('settings-credits');
});

defineScenario('tutorial', async ({ page, t, capture }) => {
  await openApp(page, { data: { settings: { tutorialSeen: false } } });
  for (const cardNumber of [1, 2, 3, 4]) {
    await page.waitForTimeout(longestAnimationMs);
    await capture(`tutorial-${cardNumber}`);
    await tap(page, t(cardNumber < 4 ? 'tutorial.next' : 'common.done'));
  }
});
