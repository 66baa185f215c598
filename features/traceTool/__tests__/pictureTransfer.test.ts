import { createDevice } from '~/features/backup/__tests__/testDevice';
import { serializePlanFile } from '~/features/planFile/util/serializePlanFile';
import { buildDiaryEntry, buildPlan, buildPlanRecord, buildTracing } from '~/test/builders';

const tracing = buildTracing();
const tracedRecord = { ...buildPlanRecord(), tracing };
const tracedEntry = buildDiaryEntry({ planSnapshot: { plan: buildPlan(), items: [], tracing } });

it.each([
  ['plan', { plans: [tracedRecord] }],
  ['diary entry', { diary: [tracedEntry] }],
])('restores the picture of a %s from a backup', async (_name, data) => {
  const source = await createDevice({ ...data, photos: { [tracing.fileName]: btoa('site map') } });
  const target = await createDevice();

  await target.importText(await source.exportText());

  expect(await target.readContents()).toEqual(await source.readContents());
});

it('leaves the picture out of a plan file', () => {
  expect(serializePlanFile(tracedRecord)).toBe(serializePlanFile(buildPlanRecord()));
});
