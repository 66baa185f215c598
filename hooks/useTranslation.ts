import type { Formatter } from '~/lib/formatter';

import { useFormatter } from './useFormatter';

export function useTranslation(): Pick<Formatter, 't' | 'language'> {
  return useFormatter();
}
