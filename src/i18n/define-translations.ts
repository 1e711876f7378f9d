import type { Language } from '@domain/language';

/** Malay, Chinese and Indonesian have no singular form, so they omit the "_one" keys. */
type Translation<Key extends string> = Record<Exclude<Key, `${string}_one`>, string>;

type Section<Key extends string> = { en: Record<Key, string> } & Record<
  Exclude<Language, 'en'>,
  Translation<NoInfer<Key>>
>;

/** Makes a key that is missing from any language a type error. */
export function defineTranslations<Key extends string>(section: Section<Key>): Section<Key> {
  return section;
}
