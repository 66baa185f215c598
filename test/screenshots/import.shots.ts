import { buildDiaryEntry, buildPlanRecord } from '../builders';
import { pickFile } from '../e2e/files';
import { openApp, tap } from '../e2e/preview';
import { readFixture } from '../readFixture';
import { longNames } from './longText';
import { defineScenario } from './scenario';

const planText = readFixture('plan-v1.campplan');
const backupText = readFixture('backup-v1.campbackup');
const { plan } = JSON.parse(planText);

/** After `allowedCount` reads, holds every read of a file until `page.evaluate(() => window.resumeReads())`. */
function pauseReads(page, allowedCount = 0) {
  return page.evaluate((remainingCount) => {
    const { arrayBuffer } = Blob.prototype;
    const resumed = new Promise((resolve) => (window.resumeReads = resolve));
    Blob.prototype.arrayBuffer = async function () {
      if (remainingCount-- <= 0) await resumed;
      return arrayBuffer.call(this);
    };
  }, allowedCount);
}

defineScenario('import a plan file', async ({ page, t, capture }) => {
  await page.addInitScript((text) => (window.launchFileText = text), planText);
  await openApp(page, { data: {} });
  await page.getByText(plan.name).waitFor();
  await capture('import-plan');

  await tap(page, t('planFile.import.confirm'));
  await page.getByText(t('planFile.import.done')).waitFor();
  await page.reload();
  await page.getByText(t('planFile.history.sameVersion')).waitFor();
  await capture('import-plan-again');

  await tap(page, t('common.back'));
  await pickFile(page, t('planFile.import.action'), '{"format":"campplan","version":2}');
  await capture('import-plan-newer-version');

  await pickFile(page, t('transfer.chooseAnother'), planText.replace('"width": 3', '"width": 99'));
  await capture('import-plan-out-of-range');
});

defineScenario('import a past trip with long text', async ({ page, t, language, capture }) => {
  const pastPlan = { ...plan, ...longNames[language], tripDate: '2026-10-03' };
  const text = JSON.stringify({
    ...JSON.parse(planText),
    plan: pastPlan,
    notes: longNames[language].name,
  });
  await openApp(page, { data: {} });
  await pickFile(page, t('planFile.import.action'), text);
  await capture('import-plan-past-long-text');
});

defineScenario('read a file slowly', async ({ page, t, capture }) => {
  for (const [kind, text] of Object.entries({ plan: planText, backup: backupText })) {
    await openApp(page, { data: {} });
    // The first read only chooses the import screen.
    await pauseReads(page, 1);
    await pickFile(page, t('planFile.import.action'), text);
    await capture(`import-${kind}-loading`);
  }
});

defineScenario('import a backup', async ({ page, t, capture }) => {
  await openApp(page, { data: { plans: [buildPlanRecord({ id: plan.id })] } });
  await tap(page, t('common.tabs.settings'), 'tab');
  await pickFile(page, t('backup.import.action'), backupText.slice(0, -200));
  await capture('import-backup-incomplete');

  await pickFile(page, t('transfer.chooseAnother'), backupText);
  await page.getByText(t('backup.status.ready.title')).waitFor();
  await capture('import-backup-ready');

  await pauseReads(page);
  await tap(page, t('backup.import.confirm'));
  await capture('import-backup-progress');

  await tap(page, t('backup.import.stop'));
  await page.evaluate(() => window.resumeReads());
  await capture('import-backup-stopped');

  await tap(page, t('backup.import.resume'));
  await capture('import-backup-done');

  await tap(page, t('common.done'));
  await pickFile(page, t('planFile.import.action'), backupText);
  await capture('import-backup-up-to-date');

  await tap(page, t('common.done'));
  await tap(page, t('common.tabs.settings'), 'tab');
  await page.evaluate(() => (FileReader.prototype.readAsDataURL = () => {}));
  await tap(page, t('backup.export.action'));
  await capture('export-backup-progress');
});

defineScenario('import a backup on a full disk', async ({ page, t, capture }) => {
  await openApp(page, { query: { storage: 'full' } });
  await pickFile(page, t('planFile.import.action'), backupText);
  await tap(page, t('backup.import.confirm'));
  await capture('import-backup-failed');
});

defineScenario('a backup with lost photos', async ({ page, t, capture }) => {
  await openApp(page, { data: { diary: [buildDiaryEntry({ photoUris: ['lost.jpg'] })] } });
  await tap(page, t('common.tabs.settings'), 'tab');
  await tap(page, t('backup.export.action'));
  await capture('export-backup-missing-photo');

  await tap(page, t('common.cancel'));
  const damagedText = backupText.replace(/("base64":".{40}).{80}/, '$1');
  await pickFile(page, t('backup.import.action'), damagedText);
  await tap(page, t('backup.import.confirm'));
  await capture('import-backup-damaged-photo');
});

defineScenario('import a plan file on a full disk', async ({ page, t, capture }) => {
  await openApp(page, { query: { storage: 'full' } });
  await pickFile(page, t('planFile.import.action'), planText);
  await tap(page, t('planFile.import.confirm'));
  await capture('import-plan-failed');
});
