import { createFormatter } from '../formatter';

const metric = createFormatter({ language: 'en' });
const chinese = createFormatter({ language: 'zh-TW', uses24HourClock: false });
const us = createFormatter({
  language: 'en',
  units: { lengthUnit: 'ft', temperatureUnit: 'f', windUnit: 'mph' },
  uses24HourClock: false,
});
const time = new Date('2027-06-21T15:05:00+08:00');

it('formats a rectangle in feet', () => {
  expect(us.formatSize({ shape: 'rect', width: 3, length: 3.048 })).toBe('9.8 × 10 ft');
});

it('formats a circle by its diameter', () => {
  expect(metric.formatSize({ shape: 'circle', width: 4, length: 9 })).toBe('ø 4 m');
});

it('formats a temperature in °F', () => {
  expect(us.formatTemperature(20)).toBe('68°');
});

it('formats a temperature just below zero without a sign', () => {
  expect(metric.formatTemperature(-0.2)).toBe('0°');
});

it('formats a wind speed in mph', () => {
  expect(us.formatWindSpeed(10)).toBe('22 mph');
});

it.each([
  [metric, '15:05'],
  [us, '3:05\u00a0PM'],
  [chinese, '下午3:05'],
])('follows the clock style %#', (formatter, expectedText) => {
  expect(formatter.formatTime(time)).toBe(expectedText);
});

it('formats midnight as 12 AM', () => {
  expect(us.formatTime(new Date('2027-06-21T00:00:00+08:00'))).toBe('12:00\u00a0AM');
});

it('adds the campsite’s clock where it differs', () => {
  expect(metric.formatSiteTime(time, { lat: 37.7, lon: -119.6 })).toBe(
    '15:05 phone time (00:05 at camp)',
  );
});

it('shows one time for a campsite on the phone’s clock', () => {
  expect(metric.formatSiteTime(time, { lat: 24, lon: 121 })).toBe('15:05');
});

it.each([
  ['2027-10-16', undefined, 'Sat 16 Oct', '10月16日 週六'],
  ['2027-10-15', 2, '15–17 Oct', '10月15日–17日'],
  ['2027-10-30', 2, '30 Oct – 1 Nov', '10月30日–11月1日'],
  ['2026-10-15', 1, '15–16 Oct 2026', '2026年10月15日–16日'],
  ['2027-12-31', 1, '31 Dec 2027 – 1 Jan 2028', '2027年12月31日–2028年1月1日'],
])('formats a stay from %s of %s nights', (tripDate, nightCount, ...expectedTexts) => {
  const texts = [metric, chinese].map(({ formatStay }) =>
    formatStay({ tripDate, nightCount }, '2027-06-19'),
  );

  expect(texts).toEqual(expectedTexts);
});
