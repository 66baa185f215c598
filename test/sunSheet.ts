import { act, fireEvent, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getDaylight } from '~/features/sun';
import { lightColors } from '~/lib/theme/tokens';

import { buildPlan } from './builders';
import { openEditor } from './canvas';
import { press } from './interactions';

const sliderWidthPx = 300;

export async function openSunSheet(overrides = {}) {
  const services = await openEditor(overrides);
  await press('Sun');
  return services;
}

export function getSlider() {
  return screen.getByRole('adjustable', { name: 'Time of day' });
}

/** Touches the slider at an HH:mm time of the builders' default site and date. */
export async function slideTo(time) {
  const plan = buildPlan();
  const { start, end } = getDaylight(plan.tripDate, plan);
  const x = (sliderWidthPx * (new Date(`${plan.tripDate}T${time}`) - start)) / (end - start);
  await fireEvent(getSlider(), 'layout', {
    nativeEvent: { layout: { width: sliderWidthPx, height: 56 } },
  });
  await act(async () => getByGestureTestId('sun-slider').handlers.onBegin({ x }));
}

/** The x range, in plan metres, of the shadows that are drawn on the canvas. */
export function getShadowRange() {
  const xValues = screen
    .getByTestId('canvas-plan')
    .queryAll(({ props }) => props.d && props.fill?.payload === processColor(lightColors.shadow))
    .flatMap(({ props: { d, matrix } }) =>
      [...d.matchAll(/[ML](-?[\d.]+)/g)].map((match) => Number(match[1]) * matrix[0]),
    );
  return { minX: Math.min(...xValues), maxX: Math.max(...xValues) };
}

export function getShownTime() {
  return screen.getByRole('heading', { name: /^\d\d:\d\d$/ });
}
