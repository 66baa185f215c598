export const languages = ['en', 'zh-TW'] as const;
export type Language = (typeof languages)[number];

/** The first supported language among the device's preferred BCP 47 tags, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const [languageCode, ...subtags] = tag.split('-');
    if (languageCode === 'en') return 'en';
    // Android can omit the script, which the region then implies.
    const isTraditional =
      !subtags.includes('Hans') &&
      subtags.some((subtag) => ['Hant', 'TW', 'HK', 'MO'].includes(subtag));
    if (languageCode === 'zh' && isTraditional) return 'zh-TW';
  }
  return 'en';
}
