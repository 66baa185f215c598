export type GetRandom = (minimum: number, maximum: number) => number;

/** A linear congruential generator of numbers in [minimum, maximum). */
export function createRandom(seed: number): GetRandom {
  let state = Math.imul(seed, 0x9e3779b9);
  return (minimum, maximum) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return minimum + ((maximum - minimum) * state) / 2 ** 32;
  };
}
