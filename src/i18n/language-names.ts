import type { Language } from '@domain/language';

/** Each name is in its own language, so that a user can find it in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ms: 'Melayu',
  zh: '中文',
  id: 'Indonesia',
};
