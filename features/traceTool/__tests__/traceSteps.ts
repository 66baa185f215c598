import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '~/dev/fakes/fakeServices';
import { planRecordType } from '~/features/plan';
import { buildPlanRecord, buildTracing } from '~/test/builders';
import { openPlan } from '~/test/canvas';
import { fillField, press } from '~/test/interactions';
import { readStoredRecords, renderApp } from '~/test/renderApp';

export const storedTracing = buildTracing();

/** Launches the app with a plan that has `storedTracing`, and with the picture's file. */
export function renderTracedPlan(overrides = {}, data = {}) {
  const services = createFakeServices();
  services.photoFiles.contents.set(storedTracing.fileName, btoa('site map'));
  const record = { ...buildPlanRecord(overrides), tracing: storedTracing };
  return renderApp({ plans: [record], ...data }, services);
}

export async function openTracedOutline(overrides, data) {
  const services = await renderTracedPlan(overrides, data);
  await openPlan();
  await press('Outline', 'radio');
  return services;
}

export async function choosePictureAction(label) {
  await press('Site picture');
  await press(label);
}

/** `point` is in screen pixels from the stage's centre. */
export async function tapStage(point) {
  await fireEvent(await screen.findByTestId('picture-stage'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  const touches = [{ id: 0, x: 200 + point.x, y: 200 + point.y }];
  const event = { allTouches: touches, changedTouches: touches };
  for (const handlerName of ['onTouchesDown', 'onTouchesUp']) {
    await act(async () => getByGestureTestId('picture-stage').handlers[handlerName](event));
  }
}

export async function setPictureWidth(text) {
  await press('Use the picture’s whole width');
  await fillField('Distance', text);
  await press('Set scale');
}

export async function finishSteps() {
  await press('Next');
  await press('Done');
}

export async function readStoredPlan(services) {
  return (await readStoredRecords(services, planRecordType))[0];
}

export function listFiles(services) {
  return [...services.photoFiles.contents.keys()];
}
