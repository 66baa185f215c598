import { buildPlan } from '~/test/builders';

import { createSunDay } from '../sunDay';

/** Zero except at the given indexes. */
function buildSkyline(elevationsByIndex) {
  return Array.from({ length: 16 }, (_, index) => elevationsByIndex[index] ?? 0);
}

const winter = { tripDate: '2027-12-21' };

it.each([
  ['openHorizon', {}],
  ['belowHorizon', { lat: 69.65, lon: 18.96, tripDate: '2027-11-27' }],
  ['hiddenAllDay', { ...winter, horizonDeg: Array(16).fill(50) }],
  ['neverHidden', { ...winter, horizonDeg: buildSkyline({ 0: 60 }) }],
  ['hiddenBriefly', { ...winter, horizonDeg: buildSkyline({ 8: 60 }) }],
])('reports %s', (kind, overrides) => {
  expect(createSunDay(buildPlan(overrides)).skylineEffect).toEqual({ kind });
});

it('gives no leaving time with a ridge in the east alone', () => {
  const { skylineEffect } = createSunDay(buildPlan({ horizonDeg: buildSkyline({ 3: 22, 4: 22 }) }));

  expect(skylineEffect).toEqual({
    kind: 'shortenedDay',
    clearTime: new Date('2027-06-21T07:00+08:00'),
  });
});
