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
