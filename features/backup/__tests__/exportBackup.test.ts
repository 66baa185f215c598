import fc from 'fast-check';
import { randomBytes } from 'node:crypto';

import { buildDiaryEntry, buildGearItem, buildHouseholds, buildPlanRecord } from '~/test/builders';
import { planWithItemsArbitrary } from '~/test/planArbitraries';
import { readFixture } from '~/test/readFixture';

import { createDevice } from './testDevice';

function buildPhotoData(byteCounts) {
  const photos = Object.fromEntries(
    byteCounts.map((byteCount, index) => [
      `${index}.jpg`,
      randomBytes(byteCount).toString('base64'),
    ]),
  );
  return { photos, diary: [buildDiaryEntry({ photoUris: Object.keys(photos) })] };
}

async function copyToEmptyDevice(source) {
  const target = await createDevice();
  await target.importText(await source.exportText());
  return target;
}

const parseLines = (text) =>
  text
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

it.each([1, 2])(
  'writes every value of a version %d backup again after importing it',
  async (version) => {
    const fixtureText = readFixture(`backup-v${version}.campbackup`);
    const device = await createDevice();
    device.services.clock.set('2027-06-23T12:40:00Z');

    await device.importText(fixtureText);

    const expected = parseLines(fixtureText).map(({ version: _version, ...line }) => line);
    expect(parseLines(await device.exportText())).toMatchObject(expected);
  },
);

it('declares a version that Sunpitch 1.0 refuses as newer', async () => {
  const [header] = parseLines(await (await createDevice()).exportText());

  expect(header.version).toBeGreaterThan(1);
});

it('restores any valid plan on an empty device', async () => {
  await fc.assert(
    fc.asyncProperty(planWithItemsArbitrary, async (content) => {
      const record = { ...content, draftVertices: [] };

      const target = await copyToEmptyDevice(await createDevice({ plans: [record] }));

      expect((await target.readContents()).plan).toEqual([record]);
    }),
    { numRuns: 25 },
  );
});

it('restores which household is the user’s', async () => {
  const households = buildHouseholds(['Lin', 'Chen']);
  const record = buildPlanRecord({ households, myHouseholdId: households[1].id });

  const target = await copyToEmptyDevice(await createDevice({ plans: [record] }));

  expect((await target.readContents()).plan).toEqual([record]);
});

it('restores every byte of photos that span or exceed a read chunk', async () => {
  const source = await createDevice(buildPhotoData([1, 500_000, 500_001, 1_500_002]));

  const target = await copyToEmptyDevice(source);

  expect(await target.readContents()).toEqual(await source.readContents());
});

it('never reads or writes more than about one chunk at a time', async () => {
  const source = await createDevice(buildPhotoData(Array(6).fill(400_000)));
  const target = await createDevice();
  const appendText = jest.spyOn(source.services.files, 'appendText');
  const readBytes = jest.spyOn(target.services.files, 'readBytes');

  await target.importText(await source.exportText());

  expect(Math.max(...appendText.mock.calls.map(([, text]) => text.length))).toBeLessThan(600_000);
  expect(Math.max(...readBytes.mock.calls.map(([, , byteCount]) => byteCount))).toBe(1024 * 1024);
});

it('exports an entry whose photo file is missing', async () => {
  const entry = buildDiaryEntry({ photoUris: ['lost.jpg'] });

  const target = await copyToEmptyDevice(await createDevice({ diary: [entry] }));

  expect(await target.readContents()).toMatchObject({ diary: [entry], photos: {} });
});

it('leaves out a photo that no entry lists', async () => {
  const device = await createDevice({ photos: { 'orphan.jpg': 'AAAA' } });

  expect(await device.exportText()).not.toContain('orphan.jpg');
});

it('leaves no partial file after an abort', async () => {
  const device = await createDevice({ gear: [buildGearItem()] });
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(device.exportText(options)).rejects.toThrow('aborted');

  expect(device.services.files.contents.size).toBe(0);
});
