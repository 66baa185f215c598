import { hasRainWarning } from '../util/windAdvice';

it('warns of rain from 1 mm', () => {
  expect([0.9, 1].map(hasRainWarning)).toEqual([false, true]);
});
