import { expect } from './preview';

/** Scrolls the virtualized forecast list from its top to the first row whose label matches `name`. */
export async function scrollToHour(page, name) {
  const list = page.getByTestId('forecast-list');
  const row = list.getByRole('radio', { name }).first();
  await list.evaluate((element) => element.scrollTo(0, 0));
  await expect(async () => {
    await list.evaluate((element) => element.scrollBy(0, element.clientHeight));
    await expect(row).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  // The sticky advice covers the top of the list.
  await row.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  return row;
}

/** Taps the hour row whose label starts with `time`. */
export async function tapHour(page, time) {
  await (await scrollToHour(page, new RegExp(`^${time}`))).tap();
}
