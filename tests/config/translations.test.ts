import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@domain/language';

import * as translations from '@/i18n/translations';

const listPlaceholders = (text: string) => text.match(/{{\w+}}/g)?.sort() ?? [];

function listPlaceholdersByKey(language: string) {
  return Object.fromEntries(
    Object.entries(translations).flatMap(([sectionName, section]) =>
      Object.entries(section[language])
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [`${sectionName}.${key}`, listPlaceholders(text)]),
    ),
  );
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '"%s" has the keys and placeholders of English',
  (language) => {
    expect(listPlaceholdersByKey(language)).toEqual(listPlaceholdersByKey('en'));
  },
);

test('the source uses every key', () => {
  const source = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test|\.suite)\.tsx?$/.test(path))
    .map((path) => readFileSync(`src/${path}`, 'utf8'))
    .join('\n');
  // A template such as `errors.${code}` uses every key that starts with its fixed part.
  const keyPrefixes = Array.from(source.matchAll(/`(\w+\.[\w-]*)\$\{/g), (match) => match[1]);

  const unusedKeys = Object.keys(listPlaceholdersByKey('en'))
    .map((key) => key.replace(/_other$/, ''))
    .filter((key) => !source.includes(`'${key}'`))
    .filter((key) => !keyPrefixes.some((prefix) => key.startsWith(prefix)));

  expect(unusedKeys).toEqual([]);
});
