import { getPlanFileName } from '../util/planFileName';

it.each([
  ['keeps Chinese and emoji', '中秋團露 ⛺️🌕', '中秋團露 ⛺️🌕.campplan'],
  ['removes path separators', '../../etc/passwd', 'etc passwd.campplan'],
  ['removes reserved characters', 'B3: 6/21 [50%?]', 'B3 6 21 50.campplan'],
  ['removes control and direction characters', 'a\n\u202egnp.', 'a gnp.campplan'],
  ['removes half of a surrogate pair', 'Lake \ud83c', 'Lake.campplan'],
  ['avoids a Windows device name', 'Aux', 'Aux_.campplan'],
  ['falls back when nothing is left', '...', 'Sunpitch.campplan'],
])('%s', (_description, planName, expected) => {
  expect(getPlanFileName(planName)).toBe(expected);
});
