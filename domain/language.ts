import { z } from 'zod';

export const LANGUAGES = ['en', 'ms', 'zh', 'id'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Maps a BCP 47 or POSIX locale tag to a supported language. The default is English. */
export function resolveLanguage(localeTag: string): Language {
  const [languageCode] = localeTag.trim().toLowerCase().split(/[-_.]/);
  // Android reports Indonesian with its withdrawn ISO 639 code.
  if (languageCode === 'in') return 'id';
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
