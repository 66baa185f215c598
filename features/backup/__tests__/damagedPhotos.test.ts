import { readFixture } from '~/test/readFixture';

import { createDevice } from './testDevice';

const fixtureText = readFixture('backup-v1.campbackup');
const photoName = 'lakeside-1.jpg';
const { base64 } = JSON.parse(fixtureText.split('\n').find((line) => line.includes('"base64"')));
/** Within the JPEG's scan, and a multiple of 4, so the rest stays valid base64. */
const withoutPartOfScan = base64.slice(0, -16) + base64.slice(-12);

async function importTexts(...texts) {
  const device = await createDevice();
  for (const text of texts) await device.importText(text);
  return device;
}

async function readPhotos(device) {
  return (await device.readContents()).photos;
}

describe('a version 1 backup', () => {
  it.each([
    ['its start cut off', base64.slice(40)],
    ['its end cut off', base64.slice(0, -40)],
    ['part of its header cut out', base64.slice(0, 40) + base64.slice(120)],
    ['one character cut out', base64.slice(0, -10) + base64.slice(-9)],
    ['a character that is not base64', base64.replace('/9j/', '/9j!')],
    ['no content', ''],
  ])('imports without a photo that has %s', async (_description, damagedBase64) => {
    const device = await importTexts(fixtureText.replace(base64, damagedBase64));

    expect(Object.keys(await readPhotos(device))).toEqual(['lakeside-2.jpg']);
  });

  it.each([
    ['left out', base64.slice(0, -40)],
    ['stored with an undetected cut', withoutPartOfScan],
  ])('repairs a photo that was %s', async (_description, damagedBase64) => {
    const device = await importTexts(fixtureText.replace(base64, damagedBase64), fixtureText);

    expect((await readPhotos(device))[photoName]).toBe(base64);
  });

  it('never replaces an intact photo with a shorter one', async () => {
    const device = await importTexts(fixtureText, fixtureText.replace(base64, withoutPartOfScan));

    expect((await readPhotos(device))[photoName]).toBe(base64);
  });
});

it('imports a current backup without a photo that lacks part of its scan', async () => {
  const exportedText = await (await importTexts(fixtureText)).exportText();

  const device = await importTexts(exportedText.replace(base64, withoutPartOfScan));

  expect(Object.keys(await readPhotos(device))).toEqual(['lakeside-2.jpg']);
});
