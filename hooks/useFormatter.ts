import { createContext, use } from 'react';

import { createFormatter, type Formatter } from '~/lib/formatter';

export const FormatterContext = createContext(createFormatter({ language: 'en' }));

export function useFormatter(): Formatter {
  return use(FormatterContext);
}
