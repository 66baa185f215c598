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
function defineTask(result, stepCount) {
  return function* () {
    for (let step = 1; step <= stepCount; step++) {
      clockMs += 100;
      yield step / stepCount;
    }
    return result;
  };
}

async function runBatches(batchCount) {
  for (let batch = 0; batch < batchCount; batch++) {
    await act(async () => jest.runOnlyPendingTimers());
  }
}

it('replaces a stale result with the progress of a slow task', async () => {
  const { result, rerender } = await renderHook(useTaskResult, {
    initialProps: defineTask('old', 0),
  });
  await runBatches(1);

  await rerender(defineTask('new', 4));
  await runBatches(2);

  expect(result.current).toEqual({ result: null, progress: 0.5 });
});

it('never delivers the result of a superseded task', async () => {
  const { result, rerender } = await renderHook(useTaskResult, {
    initialProps: defineTask('old', 4),
  });
  await runBatches(1);

  await rerender(defineTask('new', 0));
  await runBatches(6);

  expect(result.current).toEqual({ result: 'new', progress: null });
});
