import { expect } from './preview';

/** The values of the stored records of one type. */
export function readStoredRecords(page, typeName) {
  return page.evaluate(
    (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .sort()
        .map((key) => JSON.parse(localStorage[key]).data),
    `sunpitch/${typeName}/`,
  );
}

/** The items of the only plan, once the autosave has stored `itemCount` items. */
export async function waitForStoredItems(page, itemCount) {
  let items;
  await expect(async () => {
    [{ items }] = await readStoredRecords(page, 'plan');
    expect(items).toHaveLength(itemCount);
  }).toPass({ timeout: 20_000 });
  return items;
}
