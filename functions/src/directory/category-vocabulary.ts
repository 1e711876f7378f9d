import { BUNDLED_CATEGORIES, type Category, listChildCategories } from '@domain/category';
import { difference, once } from 'es-toolkit';

import { listTokens } from './tokens';
import { splitWords } from './words';

const PLURALIZABLE_WORD_PATTERN = /^[a-z]{4,}$/;

function listPhrases({ names, keywords }: Category): string[] {
  return [...Object.values(names), ...keywords];
}

function listOwnTokens(category: Category): string[] {
  const phrases = listPhrases(category);
  // "plumbers" is not a prefix of "plumber".
  const plurals = phrases
    .flatMap(splitWords)
    .filter((word) => PLURALIZABLE_WORD_PATTERN.test(word))
    .map((word) => `${word}s`);
  return [...phrases.flatMap(listTokens), ...plurals];
}

/**
 * A parent's whole name finds all of its sub-categories. A part of it does so only if it finds none
 * of them directly: "pet", from "Family and pet care", must not find babysitters.
 */
function listInheritedTokens(parent: Category, subcategories: Category[]): string[] {
  return [
    ...listPhrases(parent).map((phrase) => splitWords(phrase).join('')),
    ...difference(listOwnTokens(parent), subcategories.flatMap(listOwnTokens)),
  ];
}

const getSubcategoriesByToken = once(() => {
  const subcategoriesByToken = new Map<string, Category[]>();
  for (const parent of listChildCategories(BUNDLED_CATEGORIES, null)) {
    const subcategories = listChildCategories(BUNDLED_CATEGORIES, parent.id);
    const inheritedTokens = listInheritedTokens(parent, subcategories);
    for (const subcategory of subcategories) {
      for (const token of new Set([...listOwnTokens(subcategory), ...inheritedTokens])) {
        subcategoriesByToken.set(token, [...(subcategoriesByToken.get(token) ?? []), subcategory]);
      }
    }
  }
  return subcategoriesByToken;
});

/** Lists the sub-categories whose names or keywords, in any language, have `token`. */
export function findSubcategories(token: string): Category[] {
  return getSubcategoriesByToken().get(token) ?? [];
}
