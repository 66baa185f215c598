import fc from 'fast-check';

import { createMemoryFiles } from '~/dev/fakes/memoryFiles';
import { buildMutationArbitrary } from '~/test/planArbitraries';
import { readFixture } from '~/test/readFixture';

import { readBackup } from '../api/readBackup';
import { maxLineBytes, maxLineCount } from '../model/backup';
import { createDevice, transferOptions } from './testDevice';

const fixtureText = readFixture('backup-v1.campbackup');
const lines = fixtureText.trimEnd().split('\n');
const [header] = lines;

function readContent(content, files = createMemoryFiles()) {
  return readBackup(files, files.add(content), transferOptions);
}

it.each([
  ['a byte-order mark', `\uFEFF${fixtureText}`],
  ['CRLF line endings', fixtureText.replaceAll('\n', '\r\n')],
  ['blank lines', fixtureText.replaceAll('\n', '\n \n')],
  ['a missing final line feed', fixtureText.trimEnd()],
  ['unknown fields', fixtureText.replaceAll('{"type"', '{"addedLater":1,"type"')],
])('imports the same data despite %s', async (_description, text) => {
  const [device, referenceDevice] = [await createDevice(), await createDevice()];

  await device.importText(text);
  await referenceDevice.importText(fixtureText);

  expect(await device.readContents()).toEqual(await referenceDevice.readContents());
});

it.each(
  [
    ['an empty file', 'notBackup', ''],
    ['a plan file', 'notBackup', readFixture('plan-v1.campplan')],
    ['a newer file version', 'newerVersion', fixtureText.replace('"version":1', '"version":99')],
    [
      'a newer record version',
      'newerVersion',
      fixtureText.replace('"gear","version":1', '"gear","version":99'),
    ],
    ['a missing closing line', 'incomplete', `${lines.slice(0, -1).join('\n')}\n`],
    ['a cut in the middle of a line', 'incomplete', fixtureText.slice(0, 2000)],
    ['a missing record', 'incomplete', lines.toSpliced(2, 1).join('\n')],
    ['a duplicate id', 'invalidLine', lines.toSpliced(2, 0, lines[2]).join('\n')],
    ['a line after the closing line', 'invalidLine', fixtureText + fixtureText],
    ['a damaged header', 'invalidLine', fixtureText.replace('"version":1', '"version":"1"')],
    ['an unknown kind', 'newerVersion', fixtureText.replace('"kind":"tarp"', '"kind":"boat"')],
    ['an unknown line type', 'newerVersion', lines.toSpliced(2, 0, '{"type":"boat"}').join('\n')],
    [
      'a photo name outside the photo directory',
      'invalidLine',
      fixtureText.replace('"name":"lakeside-1', '"name":"../lakeside-1'),
    ],
    [
      'a diary entry that lists a path',
      'invalidLine',
      fixtureText.replace('["lakeside-1', '["../lakeside-1'),
    ],
    ['too many lines', 'tooManyLines', header + '\n'.repeat(maxLineCount + 1)],
  ].map(([description, reason, text]) => ({ description, reason, text })),
)('refuses $description as $reason', async ({ reason, text }) => {
  expect(await readContent(text)).toMatchObject({ ok: false, reason });
});

it.each([
  ['a numeric offset', fixtureText.replaceAll('.000Z', '.000+00:00')],
  ['an offset without a colon', fixtureText.replaceAll('.000Z', '.000+0000')],
  ['a space before the time', fixtureText.replace(/(\d)T(\d\d:)/g, '$1 $2')],
])('reads timestamps with %s', async (_description, text) => {
  const { backup } = await readContent(text);

  expect(backup.createdAt).toEqual(new Date('2027-06-23T12:40:00Z'));
});

it('names the line of an invalid record', async () => {
  const result = await readContent(fixtureText.replace('"quantity":2', '"quantity":0'));

  expect(result).toEqual({ ok: false, reason: 'invalidLine', lineNumber: 4 });
});

it('refuses an overlong line without reading the rest of it', async () => {
  const files = createMemoryFiles();

  const result = await readContent(`${header}\n${'A'.repeat(3 * maxLineBytes)}`, files);

  expect(result).toEqual({ ok: false, reason: 'lineTooLong', lineNumber: 2 });
  expect(files.readByteCount).toBeLessThan(1.5 * maxLineBytes);
});

it('either refuses a mutated file with a reason or stores every record that it holds', async () => {
  let importCount = 0;
  await fc.assert(
    fc.asyncProperty(buildMutationArbitrary(fixtureText), async (bytes) => {
      const result = await readContent(bytes);
      if (!result.ok) {
        expect(result.reason).not.toBe('unreadable');
        return;
      }
      const device = await createDevice();

      await device.importText(bytes);

      const { gear, plan, diary } = result.backup.records;
      expect(await device.readContents()).toMatchObject({ gear, plan, diary });
      importCount++;
    }),
    { numRuns: 200, seed: 12 },
  );
  expect(importCount).toBeGreaterThan(0);
});
