import { layOutChart } from '../util/chartLayout';
import { buildCache } from './fixtures/buildCache';

const { hours } = buildCache('2027-06-19T09:00:00+08:00');
const area = { x: 40, y: 0, width: 480, height: 60 };

it.each([
  [0, 0],
  [145, 10],
  [600, 47],
])('finds the hour nearest to x = %s', (x, expectedIndex) => {
  expect(layOutChart(hours, area).findNearestHour(x)).toBe(hours[expectedIndex]);
});

it('draws no line across missing hours', () => {
  const { windPath } = layOutChart([...hours.slice(0, 5), ...hours.slice(9)], area);

  expect(windPath.match(/M/g)).toHaveLength(2);
});
