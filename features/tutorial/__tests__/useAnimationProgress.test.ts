import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAnimationProgress } from '../hooks/useAnimationProgress';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const durationMs = 1000;

function renderProgress(isPlaying) {
  return renderHook((props) => useAnimationProgress(props.isPlaying, durationMs), {
    initialProps: { isPlaying },
  });
}

async function advanceTime(elapsedMs) {
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

it('stays at 0 while it is not playing', async () => {
  const { result } = await renderProgress(false);

  await advanceTime(durationMs);

  expect(result.current).toBe(0);
});

it('stops at 1', async () => {
  const { result } = await renderProgress(true);

  await advanceTime(2 * durationMs);

  expect(result.current).toBe(1);
});

it('pauses when it stops playing', async () => {
  const { result, rerender } = await renderProgress(true);
  await advanceTime(durationMs / 2);

  await rerender({ isPlaying: false });
  await advanceTime(durationMs);

  expect(result.current).toBeCloseTo(0.5, 1);
});

it('is 1 from the start when motion is reduced', async () => {
  useReducedMotion.mockReturnValue(true);

  const { result } = await renderProgress(true);

  expect(result.current).toBe(1);
});
