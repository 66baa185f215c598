import { I18n } from 'i18n-js';

import { languages, type Language } from './language';
import * as namespaces from './messages';

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type MessageKey = KeyPaths<{
  [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'];
}>;

export type Translate = (key: MessageKey, parameters?: Record<string, string | number>) => string;

const i18n = new I18n(
  Object.fromEntries(
    languages.map((language) => [
      language,
      Object.fromEntries(
        Object.entries(namespaces).map(([name, messages]) => [name, messages[language]]),
      ),
    ]),
  ),
);

// The default interpolation rescans its own output, so it would expand "%{…}" in a user's text.
i18n.interpolate = (_i18n, message, parameters) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(parameters[name] ?? placeholder),
  );

/** A message without parameters is looked up once, because the canvas asks for some on each frame. */
function createTranslator(locale: Language): Translate {
  const textByKey = new Map<MessageKey, string>();
  return (key, parameters) => {
    if (parameters) return i18n.t(key, { ...parameters, locale });
    const text: string = textByKey.get(key) ?? i18n.t(key, { locale });
    textByKey.set(key, text);
    return text;
  };
}

/** One function per language, so memoized components update when the language changes. */
export const translators: Record<Language, Translate> = {
  en: createTranslator('en'),
  'zh-TW': createTranslator('zh-TW'),
};
