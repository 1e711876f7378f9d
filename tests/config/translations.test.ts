import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@domain/language';
import { difference, range, uniq } from 'es-toolkit';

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

function readSource(directory: string) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => /(?<!\.test|\.suite)\.tsx?$/.test(path) && !path.includes('translations/'))
    .map((path) => readFileSync(`${directory}/${path}`, 'utf8'))
    .join('\n');
}

/** Fills each template, such as `safety.${value}Reason`, with every digit and string literal. */
function listReferencedKeys(source: string) {
  const literals = uniq(Array.from(source.matchAll(/'([\w.-]+)'/g), ([, literal]) => literal));
  const values = [...literals, ...range(10)];
  const templateKeys = Array.from(source.matchAll(/`(\w+\.\w*)\$\{[^}]+\}(\w*)`/g)).flatMap(
    ([, prefix, suffix]) => values.map((value) => `${prefix}${value}${suffix}`),
  );
  return [...literals, ...templateKeys];
}

test('the source uses every key', () => {
  const keys = Object.keys(listPlaceholdersByKey('en')).map((key) => key.replace(/_other$/, ''));

  const referencedKeys = listReferencedKeys(readSource('src') + readSource('domain'));

  expect(difference(keys, referencedKeys)).toEqual([]);
});
