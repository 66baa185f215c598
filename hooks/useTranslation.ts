import { createContext, use } from 'react';

import type { Language } from '~/lib/i18n/language';
import { translators } from '~/lib/i18n/translator';

export const LanguageContext = createContext<Language>('en');

export function useTranslation() {
  const language = use(LanguageContext);
  return { t: translators[language], language };
}
