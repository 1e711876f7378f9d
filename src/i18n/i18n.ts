import { type Language, LANGUAGES } from '@domain/language';
import { mapValues } from 'es-toolkit/object';
import { createInstance, type i18n as I18n } from 'i18next';

import * as translations from './translations';

type Translations = typeof translations;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Section in keyof Translations]: Translations[Section]['en'] } };
  }
}

export function createI18n(language: Language): I18n {
  const resources = Object.fromEntries(
    LANGUAGES.map((code) => [
      code,
      { translation: mapValues(translations, (section) => section[code]) },
    ]),
  );
  const i18n = createInstance();
  // With bundled resources, initialization completes synchronously.
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
