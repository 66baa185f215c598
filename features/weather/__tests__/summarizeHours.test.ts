import { summarizeHours } from '../util/summarizeHours';

function buildHour(windFromDeg, windSpeedMs, rainMm = 0) {
  return { windFromDeg, windSpeedMs, rainMm };
}

it('averages directions across north', () => {
  const { prevailingWind } = summarizeHours([buildHour(350, 4), buildHour(10, 4)]);

  expect(prevailingWind).toEqual({ fromDeg: 0, speedMs: 4 });
});

it('weights each direction by its speed', () => {
  const { prevailingWind } = summarizeHours([buildHour(0, 3), buildHour(90, 4)]);

  expect(prevailingWind.fromDeg).toBe(53);
});

it('has no prevailing wind when opposing winds cancel', () => {
  expect(summarizeHours([buildHour(90, 4), buildHour(270, 4)]).prevailingWind).toBeNull();
});

it('has no prevailing wind on a windless day', () => {
  expect(summarizeHours([buildHour(90, 0)]).prevailingWind).toBeNull();
});

it('finds the strongest hour', () => {
  const hours = [buildHour(0, 3), buildHour(0, 9), buildHour(0, 5)];

  expect(summarizeHours(hours).strongestHour).toBe(hours[1]);
});

it('totals rain without floating-point error', () => {
  expect(summarizeHours([buildHour(0, 3, 0.1), buildHour(0, 3, 0.2)]).totalRainMm).toBe(0.3);
});

it('reports a gradual turn of more than 90°', () => {
  const hours = [buildHour(330, 4), buildHour(20, 4), buildHour(61, 4)];

  expect(summarizeHours(hours).windTurn).toEqual({ from: hours[0], to: hours[2] });
});

it('reports no turn of exactly 90°', () => {
  expect(summarizeHours([buildHour(330, 4), buildHour(60, 4)]).windTurn).toBeNull();
});

it('ignores the direction of a calm hour when it looks for a turn', () => {
  expect(summarizeHours([buildHour(0, 4), buildHour(180, 1)]).windTurn).toBeNull();
});
