import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { planRecordType } from '~/features/plan';

import { buildPlanRecord } from './builders';
import { press } from './interactions';
import { readStoredRecords, renderApp } from './renderApp';

/** Opens the plan with this name from the Plans list. */
export async function openPlan(name = 'Midsummer') {
  await press(new RegExp(`^${name},`));
  await screen.findByTestId('canvas-area');
}

/** Launches the app with one plan, built from `overrides`, and opens it. `data` seeds the rest. */
export async function openEditor(overrides = {}, data = {}, services = undefined) {
  const record = buildPlanRecord(overrides);
  const appServices = await renderApp({ plans: [record], ...data }, services);
  await openPlan(record.plan.name);
  return appServices;
}

/** Reports the size of `canvas-area` or `sheet-content`, as the layout engine would. */
export async function layOutView(testId, height, width = 390) {
  await fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}

/** Leaves the editor, which saves it, and returns the first plan record in storage. */
export async function leaveEditor(services) {
  await press('Back');
  const [record] = await readStoredRecords(services, planRecordType);
  return record;
}

/** The viewport that the canvas has drawn. */
export function getCanvasView() {
  const [scale, , , , offsetX, offsetY] = screen.getByTestId('canvas-metres').props.matrix;
  return { scale, offsetX, offsetY };
}

/** Converts plan metres to canvas pixels. */
export function toCanvasPixels({ x, y }) {
  const { scale, offsetX, offsetY } = getCanvasView();
  return { x: x * scale + offsetX, y: y * scale + offsetY };
}

/** The text of every label that is drawn on the canvas. */
export function getCanvasTexts() {
  return screen
    .getByTestId('canvas-plan')
    .queryAll((element) => element.type === 'RNSVGTSpan')
    .map((element) => element.props.content);
}

async function sendTouches(handlerName, points, changedPoints = points) {
  const toTouch = (point, id) => ({ id, ...point });
  const event = { allTouches: points.map(toTouch), changedTouches: changedPoints.map(toTouch) };
  await act(async () => getByGestureTestId('canvas').handlers[handlerName](event));
}

/** Raw touches in canvas pixels. A finger's `id` is its position in the list unless it has one. */
export const fingers = {
  /** Takes every finger that is down, the new one included. */
  down: (...points) => sendTouches('onTouchesDown', points),
  move: (...points) => sendTouches('onTouchesMove', points),
  /** Takes only the fingers that lift. */
  up: (...points) => sendTouches('onTouchesUp', points),
  cancel: () => sendTouches('onTouchesCancelled', []),
};

/** `point` is in plan metres. */
export async function tapCanvas(point) {
  const touch = toCanvasPixels(point);
  await fingers.down(touch);
  await fingers.up(touch);
}

/** `start` and `end` are in plan metres. */
export async function dragCanvas(start, end) {
  const [startTouch, endTouch] = [start, end].map(toCanvasPixels);
  await fingers.down(startTouch);
  await fingers.move(endTouch);
  await fingers.up(endTouch);
}
