import type { Translate } from '~/lib/i18n/translator';
import { truncateText } from '~/lib/text';

import { maxNameLength } from '../model/plan';

/** "Lake copy". A long `name` is shortened so that the suffix fits in `maxNameLength`. */
export function getCopyName(name: string, t: Translate): string {
  const suffixLength = t('plans.copyName', { name: '' }).length;
  return t('plans.copyName', { name: truncateText(name, maxNameLength - suffixLength).trimEnd() });
}
