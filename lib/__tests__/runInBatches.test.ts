import { runInBatches, scaleProgress } from '../runInBatches';

/** Each step takes longer than a batch on the fake clock. */
function* runSlowSteps() {
  for (const fraction of [0.25, 0.5]) {
    jest.advanceTimersByTime(20);
    yield fraction;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress after each batch and resolves to the result', async () => {
  const onProgress = jest.fn();

  const result = runInBatches(runSlowSteps(), { onProgress });
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.25], [0.5]]);
  expect(await result).toBe('result');
});

it('runs no further batch once aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = runInBatches(runSlowSteps(), { signal: controller.signal, onProgress });
  await Promise.all([expect(result).rejects.toThrow('aborted'), jest.runAllTimersAsync()]);

  expect(onProgress).toHaveBeenCalledTimes(1);
});

it('maps the progress of a subtask into its range', () => {
  expect([...scaleProgress(runSlowSteps(), 0.5, 1)]).toEqual([0.625, 0.75]);
});
