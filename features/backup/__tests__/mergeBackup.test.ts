import {
  buildChecklist,
  buildDiaryEntry,
  buildGearItem,
  buildItem,
  buildPlanRecord,
} from '~/test/builders';

import { deriveId } from '../util/deriveId';
import { createDevice } from './testDevice';

const gearItem = buildGearItem();
const record = buildPlanRecord({ items: [buildItem({ gearId: gearItem.id })] });
const checklist = buildChecklist({ entries: [{ gearId: gearItem.id }] });
const entry = buildDiaryEntry({ photoUris: ['a.jpg', 'b.jpg'] });

const sourceData = {
  settings: { windUnit: 'kmh' },
  gear: [gearItem],
  plans: [record],
  checklists: [checklist],
  diary: [entry],
  photos: { 'a.jpg': 'AAAA', 'b.jpg': 'BBBB' },
};

/** The same ids as `sourceData`, each with other content. */
const editedData = {
  gear: [{ ...gearItem, quantity: 2 }],
  plans: [{ ...record, plan: { ...record.plan, status: 'ready' } }],
  checklists: [{ ...checklist, entries: [] }],
  diary: [{ ...entry, notes: 'Edited' }],
  photos: { 'a.jpg': 'CCCC', 'b.jpg': 'DDDD' },
};

async function exportSource() {
  return (await createDevice(sourceData)).exportText();
}

async function importInto(data) {
  const device = await createDevice(data);
  await device.importText(await exportSource());
  return device.readContents();
}

it('writes nothing when every record is identical', async () => {
  const device = await createDevice(sourceData);
  const { keyValueStorage, photoFiles } = device.services;
  keyValueStorage.writeCount = 0;

  await device.importText(await exportSource());

  expect([keyValueStorage.writeCount, photoFiles.writeCount]).toEqual([0, 0]);
});

it('keeps each differing record and adds the backup’s as a copy', async () => {
  const contents = await importInto(editedData);

  expect(contents.gear).toEqual([editedData.gear[0], { ...gearItem, id: expect.any(String) }]);
  expect(contents.plan).toMatchObject([editedData.plans[0], { plan: { name: 'Midsummer copy' } }]);
  expect(contents.checklist).toMatchObject([editedData.checklists[0], { entries: [{}] }]);
  expect(contents.diary).toMatchObject([{ notes: 'Edited' }, { notes: '' }]);
});

it('links the copies to each other', async () => {
  const { gear, plan, checklist: checklists } = await importInto(editedData);

  const [gearId, planId] = [gear[1].id, plan[1].plan.id];
  expect(plan[1].items).toMatchObject([{ planId, gearId }]);
  expect(checklists[1]).toMatchObject({
    planId,
    entries: [{ gearId, checklistId: checklists[1].id }],
  });
});

it('gives a copied diary entry its own photo files', async () => {
  const { diary, photos } = await importInto(editedData);

  const readPhotos = ({ photoUris }) => photoUris.map((name) => photos[name]);
  expect(diary.map(readPhotos)).toEqual([
    ['CCCC', 'DDDD'],
    ['AAAA', 'BBBB'],
  ]);
});

it('skips an identical plan whose gear item differs', async () => {
  const contents = await importInto({ ...sourceData, gear: editedData.gear });

  expect(contents).toMatchObject({ plan: [record], checklist: [checklist] });
});

it.each([
  ['has other ticks', editedData.checklists[0]],
  ['has another id', buildChecklist()],
])('copies the plan with its checklist when the device’s checklist %s', async (_case, local) => {
  const contents = await importInto({ ...sourceData, checklists: [local] });

  expect(contents.checklist.map(({ planId }) => planId)).toEqual(
    contents.plan.map(({ plan }) => plan.id),
  );
  expect(contents.plan).toHaveLength(2);
});

it('does not share or overwrite a photo file of another entry', async () => {
  const otherEntry = buildDiaryEntry({ photoUris: ['a.jpg'] });

  const { diary, photos } = await importInto({ diary: [otherEntry], photos: { 'a.jpg': 'CCCC' } });

  expect(diary.map(({ photoUris }) => photos[photoUris[0]])).toEqual(['CCCC', 'AAAA']);
});

it('restores a lost photo of an identical entry', async () => {
  const contents = await importInto({ ...sourceData, photos: { 'a.jpg': 'AAAA' } });

  expect(contents.photos).toEqual(sourceData.photos);
});

it('replaces a photo that is cut short', async () => {
  const contents = await importInto({
    ...sourceData,
    photos: { 'a.jpg': 'AA==', 'b.jpg': 'BBBB' },
  });

  expect(contents.photos).toEqual(sourceData.photos);
});

it('derives the id of a copy as Sunpitch 1.0 did, so that an earlier import is recognized', async () => {
  const { gear } = await importInto({ gear: editedData.gear });

  expect(gear[1].id).toBe(deriveId(JSON.stringify({ version: 1, data: gearItem })));
});

it('adds a copy beside an unreadable record and leaves that record untouched', async () => {
  const device = await createDevice();
  const key = `sunpitch/gear/${gearItem.id}`;
  device.services.keyValueStorage.values.set(key, 'corrupt');

  await device.importText(await exportSource());

  expect(device.services.keyValueStorage.values.get(key)).toBe('corrupt');
  expect((await device.readContents()).gear).toMatchObject([{ name: gearItem.name }]);
});

it.each([
  ['restores the settings on an empty install', {}, 'kmh'],
  ['keeps the settings of an install with data', { gear: [buildGearItem()] }, 'ms'],
])('%s', async (_title, data, expectedWindUnit) => {
  expect((await importInto(data)).settings).toMatchObject([{ windUnit: expectedWindUnit }]);
});

describe.each([
  { description: 'an empty install', data: {}, writeCount: 7 },
  { description: 'an install with other versions', data: editedData, writeCount: 6 },
  { description: 'an install with other gear', data: { gear: editedData.gear }, writeCount: 6 },
])('on $description', ({ data, writeCount }) => {
  it('adds nothing on a second import', async () => {
    const device = await createDevice(data);

    await device.importText(await exportSource());
    await device.importText(await exportSource());

    expect(await device.readContents()).toEqual(await importInto(data));
  });

  /** Records and photos share one count, as they share one disk. */
  function stopAtWrite({ keyValueStorage, photoFiles }, stopIndex) {
    let writeIndex = 0;
    keyValueStorage.shouldFailWrite = photoFiles.shouldFailWrite = () => writeIndex++ >= stopIndex;
  }

  describe.each([...Array(writeCount).keys()])('stopped at write %i', (stopIndex) => {
    async function createInterruptedDevice() {
      const device = await createDevice(data);
      stopAtWrite(device.services, stopIndex);
      await expect(device.importText(await exportSource())).rejects.toThrow();
      stopAtWrite(device.services, Infinity);
      return device;
    }

    it('loses no record and stores no entry without its photos', async () => {
      const { gear, plan, checklist, diary, photos } = await (
        await createInterruptedDevice()
      ).readContents();

      const { gear: oldGear = [], plans = [], checklists = [], diary: oldDiary = [] } = data;
      expect([...gear, ...plan, ...checklist, ...diary]).toEqual(
        expect.arrayContaining([...oldGear, ...plans, ...checklists, ...oldDiary]),
      );
      expect(Object.keys(photos)).toEqual(
        expect.arrayContaining(diary.flatMap(({ photoUris }) => photoUris)),
      );
    });

    it('ends like an uninterrupted import after importing again', async () => {
      const device = await createInterruptedDevice();

      await device.importText(await exportSource());

      expect(await device.readContents()).toEqual(await importInto(data));
    });
  });
});
