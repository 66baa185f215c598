import { act, renderHook } from '@testing-library/react-native';

import { useTaskResult } from '../useTaskResult';

let clockMs;

beforeEach(() => {
  jest.useFakeTimers();
  clockMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
});

afterEach(() => jest.useRealTimers());

/** Each step takes 100 ms, so it fills one batch. */
function* runSteps({ value, stepCount }) {
  for (let step = 1; step <= stepCount; step++) {
    clockMs += 100;
    yield step / stepCount;
  }
  return value;
}

function renderTask(initialProps) {
  return renderHook((input) => useTaskResult(runSteps, input), { initialProps });
}

async function runBatches(batchCount) {
  for (let batch = 0; batch < batchCount; batch++) {
    await act(async () => jest.runOnlyPendingTimers());
  }
}

it('replaces a stale result with the progress of a slow task', async () => {
  const { result, rerender } = await renderTask({ value: 'old', stepCount: 0 });
  await runBatches(1);

  await rerender({ value: 'new', stepCount: 4 });
  await runBatches(2);

  expect(result.current).toEqual({ result: null, progress: 0.5, isStale: true });
});

it('never delivers the result of a superseded task', async () => {
  const { result, rerender } = await renderTask({ value: 'old', stepCount: 4 });
  await runBatches(1);

  await rerender({ value: 'new', stepCount: 0 });
  await runBatches(6);

  expect(result.current).toEqual({ result: 'new', progress: null, isStale: false });
});

it('does not restart for an input with equal fields', async () => {
  const { result, rerender } = await renderTask({ value: 'old', stepCount: 2 });
  await runBatches(2);

  await rerender({ value: 'old', stepCount: 2 });
  await runBatches(1);

  expect(result.current.result).toBe('old');
});

it('marks the previous result as stale once the input changes', async () => {
  const { result, rerender } = await renderTask({ value: 'old', stepCount: 0 });
  await runBatches(1);

  await rerender({ value: 'new', stepCount: 4 });

  expect(result.current).toEqual({ result: 'old', progress: null, isStale: true });
});
