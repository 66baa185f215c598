import { readFixture } from '../readFixture';
import { pickDate } from './datePicker';
import { pickFile, shareFile } from './files';
import { pickPhotos } from './photos';
import { expect, fillField, openApp, tap, test } from './preview';
import { readStoredRecords } from './storage';

function readPlansAndDiary(page) {
  return Promise.all([readStoredRecords(page, 'plan'), readStoredRecords(page, 'diary')]);
}

async function openFreshInstall(page) {
  await openApp(page, { query: { data: 'empty' } });
  await tap(page, 'Skip');
}

test('a friend’s plan is imported, recorded, reused and moved to a new phone', async ({ page }) => {
  test.slow();
  await openFreshInstall(page);

  await test.step('import the file', async () => {
    await pickFile(page, 'Import plan file', readFixture('plan-v1.campplan'));
    await tap(page, 'Import');
  });

  await test.step('save the visit with photos', async () => {
    await tap(page, 'Save to Diary');
    await tap(page, '5 stars', 'radio');
    await fillField(page, 'Notes', 'Shade from two o’clock');
    await pickPhotos(page, 'Add photos', 3);
    await expect(page.getByText('3 / 6')).toBeVisible();
    await tap(page, 'Save');
  });

  await test.step('reuse it in December', async () => {
    await tap(page, 'Reuse layout');
    await pickDate(page, 'Trip date', { from: '2027-06-26', to: '2027-12-18' });
    await tap(page, 'Create plan');
    await tap(page, 'Sun');
    await expect(page.getByLabel(/^Sunset 17:1\d$/)).toBeVisible();
    await tap(page, 'Back');
    await expect(page.getByText('2 plans')).toBeVisible();
  });

  await tap(page, 'Settings', 'tab');
  const backup = await shareFile(page, 'Export all data');
  const exportedRecords = await readPlansAndDiary(page);

  await test.step('restore the export on an empty install', async () => {
    await openFreshInstall(page);
    await tap(page, 'Settings', 'tab');
    await pickFile(page, 'Import all data', backup.content);
    await tap(page, 'Import');
    await tap(page, 'Done');
  });

  await expect(page.getByText('2 plans')).toBeVisible();
  expect(await readPlansAndDiary(page)).toEqual(exportedRecords);
  await tap(page, 'Diary', 'tab');
  await page.getByRole('button', { name: /5 out of 5 stars, 3 photos/ }).tap();
  const photo = page.getByRole('button', { name: 'Photo 3 of 3' }).locator('img');
  await photo.scrollIntoViewIfNeeded();
  await expect(photo).toHaveJSProperty('naturalWidth', 800);
});
