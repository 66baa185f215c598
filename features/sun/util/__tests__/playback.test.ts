import { getPlaybackFrame } from '../playback';

const stepMs = 15 * 60_000;
const steps = Array.from({ length: 6 }, (_, index) => new Date(index * stepMs));

it('sweeps between two steps', () => {
  expect(getPlaybackFrame(steps, 240, false)).toEqual({ step: steps[1], timeMs: 1.5 * stepMs });
});

it('jumps an hour at a time with reduced motion', () => {
  const timesMs = [0, 500, 700].map((elapsedMs) => getPlaybackFrame(steps, elapsedMs, true).timeMs);

  expect(timesMs).toEqual([0, 0, 4 * stepMs]);
});

it('ends after the last step', () => {
  expect(getPlaybackFrame(steps, 1000, false)).toBeNull();
});
