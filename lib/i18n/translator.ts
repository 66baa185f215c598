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

/** The library's interpolation rescans its own output, so it would expand "%{…}" in a user's text. */
function interpolateMessage(message: string, parameters: Record<string, unknown>): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(parameters[name] ?? placeholder),
  );
}

i18n.interpolate = (_i18n, message, parameters) => interpolateMessage(message, parameters);

/** A message without plural forms is looked up once, because a drag and Play ask for some each frame. */
function createTranslator(locale: Language): Translate {
  const messageByKey = new Map<MessageKey, string>();
  return (key, parameters) => {
    if (parameters && 'count' in parameters) return i18n.t(key, { ...parameters, locale });
    const message: string = messageByKey.get(key) ?? i18n.t(key, { locale });
    messageByKey.set(key, message);
    return parameters ? interpolateMessage(message, parameters) : message;
  };
}

/** One function per language, so memoized components update when the language changes. */
export const translators: Record<Language, Translate> = {
  en: createTranslator('en'),
  'zh-TW': createTranslator('zh-TW'),
};
