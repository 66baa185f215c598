import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { formatDate } from '~/lib/format';

import { tap } from './preview';

const nextMonthLabels = { en: 'Next month', 'zh-TW': '下個月' };

/** Opens the date field `label`, which shows `from`, and picks `to`. Both are YYYY-MM-DD. */
export async function pickDate(page, label, { from, to }, language = 'en') {
  await tap(page, `${label}, ${formatDate(from, language, 'full')}`);
  for (let count = differenceInCalendarMonths(to, from); count > 0; count--) {
    await tap(page, nextMonthLabels[language]);
  }
  await tap(page, formatDate(to, language, 'full'));
}
