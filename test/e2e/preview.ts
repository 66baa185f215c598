import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails any test during which the page throws or logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, provideFixture) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provideFixture(page);
    expect(errors).toEqual([]);
  },
});

/**
 * Opens the preview two days before the builders' trip date. `data` is the `SeedData` of the first
 * load; without it, the preview seeds its sample trips. `query` holds the preview's options.
 */
export async function openApp(page, { data, query = {} } = {}) {
  if (data) await page.addInitScript((seedData) => (window.seedData = seedData), data);
  await page.goto(`/?${new URLSearchParams({ now: '2027-06-19T09:12:00+08:00', ...query })}`);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

export async function tap(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).tap();
}

export async function fillField(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}
