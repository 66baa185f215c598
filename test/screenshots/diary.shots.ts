import { buildDiaryEntry, buildItem, buildPlan, buildPlanRecord } from '../builders';
import { pickFiles } from '../e2e/files';
import { pickPhotos } from '../e2e/photos';
import { fillField, openApp, tap } from '../e2e/preview';
import { longNames } from './longText';
import { defineScenario } from './scenario';

async function openFirstEntry(page) {
  await page
    .getByRole('button', { name: /20\d\d/ })
    .first()
    .tap();
}

defineScenario('diary', async ({ page, t, capture }) => {
  await openApp(page);
  await tap(page, t('common.tabs.diary'), 'tab');
  await fillField(page, t('diary.search'), 'zzz');
  await capture('diary-no-match');
  await tap(page, t('diary.noMatch.action'));
  await openFirstEntry(page);
  await tap(page, t('common.edit'));
  await pickPhotos(page, t('diary.photos.add'), 4);
  await page.getByRole('button', { name: t('diary.photos.remove', { number: 4 }) }).waitFor();
  await capture('diary-form-photos');
  await tap(page, t('common.save'));
  await capture('diary-entry');
  await tap(page, t('diary.photos.position', { number: 2, total: 4 }));
  await capture('diary-photo-viewer');
  await tap(page, t('common.close'));
  await tap(page, t('diary.reuse.action'));
  await capture('diary-reuse');
  await tap(page, t('common.close'));
  await tap(page, t('diary.entry.delete'));
  await capture('diary-delete');
  await tap(page, t('common.cancel'));
  await tap(page, t('common.back'));
  await capture('diary-list');
});

defineScenario('a site that is in the diary', async ({ page, t, capture }) => {
  const planSnapshot = { plan: buildPlan({ nightCount: 2 }), items: [buildItem()] };
  const diary = [
    buildDiaryEntry({
      planSnapshot,
      visitDate: '2026-05-01',
      rating: 4,
      notes: 'Shade until noon',
    }),
    buildDiaryEntry({ planSnapshot, visitDate: '2030-10-30' }),
  ];
  await openApp(page, { data: { plans: [buildPlanRecord()], diary } });
  await page.getByRole('button', { name: /^Midsummer/ }).tap();
  await tap(page, t('editor.toolbar.saveToDiary'));
  await capture('diary-existing');
  await tap(page, t('common.back'));
  await tap(page, t('common.back'));
  await tap(page, t('common.tabs.diary'), 'tab');
  await capture('diary-list-upcoming');
  await tap(page, t('common.tabs.plans'), 'tab');
  await tap(page, t('plans.create'));
  await fillField(page, t('plans.form.siteName'), 'Lakeside B3');
  await page.getByRole('button', { name: /Shade until noon/ }).tap();
  await capture('diary-entry-stay');
  await tap(page, t('common.share'));
  await capture('diary-share-notes');
  await tap(page, t('common.back'));
  await tap(page, t('diary.reuse.action'));
  await capture('diary-reuse-in-form');
});

defineScenario('first diary entry', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord()] }, query: { photos: 'denied' } });
  await tap(page, t('common.tabs.diary'), 'tab');
  await capture('diary-empty');
  await tap(page, t('diary.empty.action'));
  await page.getByRole('button', { name: /^Midsummer/ }).tap();
  await tap(page, t('editor.toolbar.saveToDiary'));
  await capture('diary-form-new');
  await fillField(page, t('diary.form.notes'), 'Shade until noon. '.repeat(112));
  await page.getByRole('button', { name: t('common.openSettings') }).scrollIntoViewIfNeeded();
  await capture('diary-form-errors');
});

defineScenario('imported diary entry', async ({ page, t, capture }) => {
  const entry = buildDiaryEntry({ sourceImported: true, photoUris: ['missing.jpg'] });
  await openApp(page, { data: { diary: [entry] } });
  await tap(page, t('common.tabs.diary'), 'tab');
  await capture('diary-list-imported');
  await openFirstEntry(page);
  await capture('diary-entry-imported');
});

defineScenario('diary with long text', async ({ page, t, language, capture }) => {
  const planSnapshot = { plan: buildPlan(longNames[language]), items: [buildItem()] };
  const notes = longNames[language].name.repeat(33);
  await openApp(page, { data: { diary: [buildDiaryEntry({ planSnapshot, notes, rating: 5 })] } });
  await tap(page, t('common.tabs.diary'), 'tab');
  await capture('diary-list-long-text');
  await openFirstEntry(page);
  await capture('diary-entry-long-text');
});

defineScenario('photos that fail', async ({ page, t, capture }) => {
  await openApp(page, { data: { diary: [buildDiaryEntry()] } });
  await tap(page, t('common.tabs.diary'), 'tab');
  await openFirstEntry(page);
  await tap(page, t('common.edit'));
  const textFile = { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from('text') };
  await pickFiles(page, t('diary.photos.add'), [textFile]);
  await page.getByText(t('diary.photos.pickFailed')).scrollIntoViewIfNeeded();
  await capture('diary-form-photo-unreadable');

  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error('Disk full'));
  });
  await pickPhotos(page, t('diary.photos.add'), 1);
  await page.getByText(t('diary.photos.writeFailed')).scrollIntoViewIfNeeded();
  await capture('diary-form-photo-disk-full');
});
