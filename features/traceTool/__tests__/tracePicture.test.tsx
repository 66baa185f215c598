import { screen } from '@testing-library/react-native';

import { buildItem } from '~/test/builders';
import { leaveEditor, openEditor, openPlan, tapCanvas } from '~/test/canvas';
import { press } from '~/test/interactions';

import {
  choosePictureAction,
  finishSteps,
  listFiles,
  openTracedOutline,
  readStoredPlan,
  renderTracedPlan,
  setPictureWidth,
  storedTracing,
  tapStage,
} from './traceSteps';

/** The editor stays mounted behind the Share screen. */
const hiddenOptions = { includeHiddenElements: true };

function findPictures(element) {
  return element.queryAll(({ props }) =>
    (props.src ?? props.source)?.uri?.endsWith(storedTracing.fileName),
  );
}

async function choosePicture() {
  const services = await openEditor({ outline: [] });
  await press('Trace a picture');
  await press('Choose a picture');
  return services;
}

it('sets the scale, the position and north with buttons alone', async () => {
  const services = await choosePicture();

  await setPictureWidth('50');
  await press('Move picture right');
  await press('Next');
  await press('Decrease North angle');
  await press('Done');

  expect(await readStoredPlan(services)).toMatchObject({
    plan: { northBearing: 359 },
    tracing: { scale: 50 / 2000, x: 5.25, y: 4, fileName: listFiles(services)[0] },
  });
});

it('turns north with the picture in an empty plan', async () => {
  const services = await choosePicture();
  await setPictureWidth('50');

  await press('Rotate picture 90° right');
  await finishSteps();

  expect((await readStoredPlan(services)).plan.northBearing).toBe(90);
});

it('takes a parked car as the distance', async () => {
  const services = await choosePicture();
  await press('Use the picture’s whole width');

  await press('It’s a parked car · 4.6 m');
  await finishSteps();

  expect((await readStoredPlan(services)).tracing.scale).toBe(4.6 / 2000);
});

it('explains two points that coincide, and keeps the first', async () => {
  await choosePicture();

  await tapStage({ x: 20, y: 20 });
  await tapStage({ x: 20, y: 20 });

  expect(screen.getByText('Both points are in the same spot')).toBeOnTheScreen();
  await tapStage({ x: 120, y: 20 });
  expect(screen.getByRole('button', { name: 'Enter distance' })).toBeEnabled();
});

it.each([
  ['failed', 'Choose a picture', 'Couldn’t open that picture'],
  ['tooLarge', 'Choose a picture', 'That picture is too large'],
  ['permissionDenied', 'Choose a picture', 'Photo access is off'],
  ['permissionDenied', 'Take a photo', 'Camera access is off'],
])('explains %s after "%s", and keeps the current picture', async (error, button, message) => {
  const services = await openTracedOutline();
  services.photoPicker.pictureError = error;

  await choosePictureAction('Replace picture');
  await press(button);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect((await readStoredPlan(services)).tracing).toEqual(storedTracing);
  expect(listFiles(services)).toEqual([storedTracing.fileName]);
});

it('explains a picture file that cannot be written', async () => {
  const services = await openEditor({ outline: [] });
  services.photoFiles.shouldFailWrite = () => true;

  await press('Trace a picture');
  await press('Take a photo');

  expect(await screen.findByText('Couldn’t save the picture')).toBeOnTheScreen();
});

it('realigns the picture without changing the layout or north', async () => {
  const services = await openTracedOutline({ items: [buildItem()], northBearing: 20 });
  const { plan, items } = await readStoredPlan(services);

  await choosePictureAction('Move or rotate');
  await press('Rotate picture 90° right');
  await finishSteps();

  expect(await readStoredPlan(services)).toMatchObject({
    plan: { outline: plan.outline, northBearing: 20 },
    items,
    tracing: { rotationDeg: 90, scale: storedTracing.scale },
  });
});

it('stores a faded picture', async () => {
  const services = await openTracedOutline();

  await choosePictureAction('Fade picture');

  expect((await leaveEditor(services)).tracing.visibility).toBe('faded');
});

it('does not draw a hidden picture', async () => {
  await openTracedOutline();
  expect(screen.getByTestId('canvas-tracing')).toBeOnTheScreen();

  await choosePictureAction('Hide picture');

  expect(screen.queryByTestId('canvas-tracing')).toBeNull();
});

it('explains a missing picture file in the Outline panel', async () => {
  const services = await renderTracedPlan();
  services.photoFiles.contents.clear();
  await openPlan();

  await press('Outline', 'radio');

  expect(await screen.findByText('The picture is missing or damaged')).toBeOnTheScreen();
});

it('leaves the picture out of the shared image', async () => {
  await openTracedOutline();

  await press('Share');

  const sharedImage = await screen.findByTestId('share-image');
  expect(findPictures(screen.getByTestId('canvas-area', hiddenOptions))).toHaveLength(1);
  expect(findPictures(sharedImage)).toEqual([]);
});

it('selects an item that stands on the picture', async () => {
  const item = buildItem({ label: 'Our tent' });
  await openTracedOutline({ items: [item] });
  await press('Select', 'radio');

  await tapCanvas(item);

  expect(screen.getByRole('button', { name: /^Options for .*Our tent/ })).toBeOnTheScreen();
});
