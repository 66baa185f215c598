import { buildItem, buildPlan } from '~/test/builders';

import { getStayForecast } from '../util/stayForecast';
import { getStayNotes } from '../util/stayNotes';
import { buildCache } from './fixtures/buildCache';

const now = new Date('2027-06-19T09:12:00+08:00');
const tentUnderTree = [buildItem({ x: 3 }), buildItem({ kind: 'shade', x: 5 })];
const tentBesideTree = [buildItem({ x: 3 }), buildItem({ kind: 'shade', x: 7 })];
const thunder = { symbol: 'rainandthunder' };

/** The stay starts on 19 June. `time` is a day and clock time, such as "19T14:00". */
function getNoteTypes(time, values, { items = [], nightCount = 1 } = {}) {
  const cache = buildCache(now, { [`2027-06-${time}+08:00`]: values });
  const stay = getStayForecast(buildPlan({ tripDate: '2027-06-19', nightCount }), cache, now);
  return getStayNotes(stay, items, 45).map(({ type }) => type);
}

it.each([
  ['19T14:00', { rainMm: 0.6 }, ['rainWhilePitching']],
  ['20T10:00', { rainMm: 0.6 }, ['rainWhilePacking']],
  ['19T14:00', { rainMm: 0.1 }, []],
  ['19T23:00', { rainMm: 0.6 }, []],
  ['20T05:00', { tempC: 9 }, ['coldNight']],
  ['20T23:00', { tempC: 9 }, []],
  ['20T14:00', { windFromDeg: 136 }, ['windTurns']],
  ['20T14:00', { windFromDeg: 135 }, []],
  ['20T14:00', { windFromDeg: 225, windSpeedMs: 1 }, []],
])('notes for an overnight stay with, at %s, %j: %j', (time, values, expectedTypes) => {
  expect(getNoteTypes(time, values)).toEqual(expectedTypes);
});

it('packs up a day trip in the afternoon', () => {
  expect(getNoteTypes('19T16:00', { rainMm: 1 }, { nightCount: 0 })).toEqual(['rainWhilePacking']);
});

it.each([
  [thunder, 'thunderUnderTree'],
  [{ windSpeedMs: 8 }, 'windUnderTree'],
])('warns a tent under a tree of %j', (values, expectedType) => {
  expect(getNoteTypes('19T20:00', values, { items: tentUnderTree })).toEqual([expectedType]);
});

it('mentions no tree when the tent is clear of its crown', () => {
  expect(getNoteTypes('19T20:00', thunder, { items: tentBesideTree })).toEqual(['thunder']);
});
