import { resolveLanguage } from '../language';

it.each([
  [['zh-Hant-TW'], 'zh-TW'],
  [['zh-Hant-US'], 'zh-TW'],
  [['zh-TW'], 'zh-TW'],
  [['zh-HK'], 'zh-TW'],
  [['zh-Hans-HK'], 'en'],
  [['zh-CN'], 'en'],
  [['en-TW', 'zh-Hant-TW'], 'en'],
  [['ja-JP', 'zh-Hant-TW'], 'zh-TW'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
