import type { Translate } from '~/lib/i18n/translator';
import { truncateText } from '~/lib/text';

import { maxNameLength } from '../model/plan';

/**
 * The first of "Lake copy", "Lake copy 2" … that is not in `takenNames`. A long `name` is shortened
 * so that the suffix fits in `maxNameLength`.
 */
export function getCopyName(
  name: string,
  t: Translate,
  takenNames: readonly string[] = [],
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const numberText = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const suffixLength = t('plans.copyName', { name: '' }).length + numberText.length;
    const baseName = truncateText(name, maxNameLength - suffixLength).trimEnd();
    const copyName = t('plans.copyName', { name: baseName }) + numberText;
    if (!takenNames.includes(copyName)) return copyName;
  }
}
