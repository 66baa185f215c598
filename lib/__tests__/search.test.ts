import { runToCompletion } from '../runInBatches';
import { findCheapest, getLatticePoints, refineCandidate } from '../search';

/** A candidate is a number, and its cost is its distance from 3. */
const getCost = (candidate) => Math.abs(candidate - 3);

it('lists the lattice points of an origin that lie within the bounds', () => {
  const points = getLatticePoints({ minX: 0, minY: 0, maxX: 2, maxY: 1 }, 1, { x: 0.3, y: 0.5 });

  expect(points).toEqual([
    { x: 0.3, y: 0.5 },
    { x: 1.3, y: 0.5 },
  ]);
});

describe('findCheapest', () => {
  it('skips a cheaper candidate that is invalid', () => {
    const task = findCheapest([0, 3, 4], { getCost, isValid: (candidate) => candidate !== 3 });

    expect(runToCompletion(task)).toEqual({ candidate: 4, cost: 1 });
  });

  it('validates no candidate that costs more than an earlier valid one', () => {
    const isValid = jest.fn(() => true);

    runToCompletion(findCheapest([2, 0, 9], { getCost, isValid }));

    expect(isValid.mock.calls).toEqual([[2]]);
  });

  it('finds nothing when no cost is below maxCost', () => {
    expect(runToCompletion(findCheapest([1, 5], { getCost, isValid: () => true }, 2))).toBeNull();
  });
});

it('refines a candidate up to the edge of the valid range, within the smallest step', () => {
  const problem = { getCost, isValid: (candidate) => candidate <= 2.3 };
  const getNeighbors = (candidate, stepM) => [candidate - stepM, candidate + stepM];

  const task = refineCandidate(0, problem, {
    getNeighbors,
    startStepM: 1,
    minStepM: 0.25,
    minGain: 0,
  });

  expect(runToCompletion(task).candidate).toBe(2.25);
});
