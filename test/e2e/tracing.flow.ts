import { getDistance } from '~/lib/geometry/point';

import { buildPlanRecord } from '../builders';
import { createCanvasDriver, openPlan } from './canvas';
import { pickFile } from './files';
import { expect, fillField, openApp, tap, test } from './preview';
import { locateOnCanvas, locateOnStage, pickSiteMap, siteMap } from './siteMap';
import { readStoredRecords } from './storage';
import { createTouchscreen, getCenter, getRestingCenter, waitForIdle } from './touch';

async function startTracing(page) {
  await openApp(page, { data: { plans: [buildPlanRecord({ outline: [] })] } });
  await openPlan(page);
  await tap(page, 'Trace a picture');
}

/** Two fingers on opposite sides of `center`. */
function getFingers(center, radiusPx, angleDeg = 0) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [-radiusPx, radiusPx].map((offsetPx) => ({
    x: center.x + offsetPx * Math.cos(angleRad),
    y: center.y + offsetPx * Math.sin(angleRad),
  }));
}

test('a traced 20 m edge measures 20 m within 1% after zooms, a turn and a restart', async ({
  page,
}) => {
  await startTracing(page);
  await pickSiteMap(page, 'Choose a picture');
  const canvas = await createCanvasDriver(page);
  const { touchscreen } = canvas;
  const center = await getCenter(page.getByTestId('picture-stage'));

  await touchscreen.pinch(getFingers(center, 100), getFingers(center, 108));
  await waitForIdle(page);
  for (const point of await locateOnStage(page, siteMap.scaleBar)) await touchscreen.tap(point);
  await tap(page, 'Enter distance');
  await fillField(page, 'Distance', '30');
  await tap(page, 'Set scale');
  await page.getByText('Line it up').waitFor();
  await touchscreen.pinch(getFingers(center, 60), getFingers(center, 90, 45));
  await touchscreen.drag(center, { x: center.x + 15, y: center.y + 10 });
  await tap(page, 'Next');
  await tap(page, 'Done');
  await page.getByTestId('canvas-tracing').waitFor();

  await page.reload();
  await openPlan(page);
  const [canvasCenter] = await canvas.toPagePixels({ x: 5, y: 4 });
  await touchscreen.pinch(getFingers(canvasCenter, 120), getFingers(canvasCenter, 60));
  await canvas.getView();
  for (const corner of await locateOnCanvas(page, siteMap.pitchCorners.slice(0, 2))) {
    await touchscreen.tap(corner);
  }

  await expect(async () => {
    const [{ draftVertices, tracing }] = await readStoredRecords(page, 'plan');
    expect(tracing.rotationDeg).toBeCloseTo(39, 0);
    expect(Math.abs(getDistance(...draftVertices) - 20)).toBeLessThan(0.2);
  }).toPass({ timeout: 10_000 });
});

test('moving and turning the picture redraws no SVG until the fingers lift', async ({ page }) => {
  await startTracing(page);
  await pickSiteMap(page, 'Choose a picture');
  await tap(page, 'Use the picture’s whole width');
  await fillField(page, 'Distance', '50');
  await tap(page, 'Set scale');
  await page.getByText('Line it up').waitFor();
  const touchscreen = await createTouchscreen(page);
  const center = await getRestingCenter(page.getByTestId('picture-stage'));
  const readSvgs = () =>
    page.locator('svg').evaluateAll((svgs) => svgs.map((svg) => svg.outerHTML));
  const picture = page.getByTestId('stage-picture');
  const [initialSvgs, initialBox] = [await readSvgs(), await picture.boundingBox()];

  await touchscreen.dispatch('touchStart', getFingers(center, 60));
  await touchscreen.slide(getFingers(center, 60), getFingers(center, 90, 45));

  await expect.poll(() => picture.boundingBox()).not.toEqual(initialBox);
  expect(await readSvgs()).toEqual(initialSvgs);
});

test('a damaged picture gets a message', async ({ page }) => {
  await startTracing(page);

  await pickFile(page, 'Choose a picture', 'not a picture');

  await expect(page.getByText('Couldn’t open that picture')).toBeVisible();
});
