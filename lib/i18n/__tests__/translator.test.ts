import * as namespaces from '../messages';
import { translators } from '../translator';

function flattenMessages(messages, prefix) {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenMessages(value, `${prefix}.${key}`),
  );
}

function getMessages(language) {
  return Object.entries(namespaces).flatMap(([name, messages]) =>
    flattenMessages(messages[language], name),
  );
}

/** A singular form may spell out its count. */
function getParameterNames(language) {
  return getMessages(language).map(([key, message]) => {
    const names = [...new Set(message.match(/%\{\w+\}/g))];
    return [key, names.filter((name) => !key.endsWith('.one') || name !== '%{count}').sort()];
  });
}

it('uses the same parameters in both languages', () => {
  expect(Object.fromEntries(getParameterNames('zh-TW'))).toEqual(
    Object.fromEntries(getParameterNames('en')),
  );
});

it('uses the interface terms of Taiwan in Chinese', () => {
  const mainlandTerms = /保存|導入|導出|設置|文件|撤銷|佈局|地釘|帳棚/;

  expect(getMessages('zh-TW').filter(([, message]) => mainlandTerms.test(message))).toEqual([]);
});

it('inserts a parameter verbatim', () => {
  expect(translators.en('common.increase', { label: '$& %{label}' })).toBe('Increase $& %{label}');
});

it('chooses the plural form by count', () => {
  expect(translators.en('common.storage.corrupt', { count: 2 })).toMatch(/^2 saved records/);
});
