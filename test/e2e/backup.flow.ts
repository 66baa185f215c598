import { readFixture } from '../readFixture';
import { pickFile, shareFile } from './files';
import { expect, openApp, tap, test } from './preview';

const backupText = readFixture('backup-v1.campbackup');

/** Everything but the header, which holds the time of the export. */
function parseBodyLines(content) {
  return String(content)
    .trimEnd()
    .split('\n')
    .slice(1)
    .sort()
    .map((line) => JSON.parse(line));
}

test('a backup restored on a fresh install survives a reload and exports every value', async ({
  page,
}) => {
  await openApp(page, { query: { data: 'empty' } });
  await tap(page, 'Skip');
  await pickFile(page, 'Import plan file', backupText);
  await tap(page, 'Import');
  await tap(page, 'Done');

  await page.reload();
  await expect(page.getByText('Autumn idea')).toBeVisible();
  await tap(page, 'Settings', 'tab');
  const { name, content } = await shareFile(page, 'Export all data');

  expect(name).toBe('Sunpitch 2027-06-19.campbackup');
  const expectedLines = parseBodyLines(backupText).map(({ version: _version, ...line }) => line);
  expect(parseBodyLines(content)).toMatchObject(expectedLines);
});
