import { resolveLanguage } from './language';

test.each([
  ['ms-MY', 'ms'],
  ['zh-Hant-TW', 'zh'],
  ['ID_id', 'id'],
  ['in-ID', 'id'],
  ['ta-MY', 'en'],
  ['', 'en'],
])('resolves "%s" to "%s"', (localeTag, expected) => {
  expect(resolveLanguage(localeTag)).toBe(expected);
});
