import { BUNDLED_CATEGORIES, type Category, listChildCategories } from '@domain/category';
import { difference, once, uniq } from 'es-toolkit';

import { listTokens } from './tokens';
import { splitWords } from './words';

/** English inflections, and the possessive of Malay and Indonesian. */
const SUFFIX_PATTERN = /(?<=[a-z]{4})(?:ies|ing|ed|es|s)$|(?<=[a-z]{2})nya$/;

/** In a category's names and keywords, each word of a group stands for the others. */
const SYNONYM_GROUPS = [
  ['repair', 'fix', 'baiki', 'servis', 'perbaikan', 'reparasi'],
  ['leak', 'leaking', 'leaky', 'leakage', 'bocor'],
  ['clogged', 'blocked', 'choked', 'tersumbat', 'sumbat', 'mampet'],
  ['toilet', 'tandas', 'jamban', 'kloset'],
  ['phone', 'handphone', 'smartphone', 'iphone', 'telefon', 'fon', 'ponsel', 'hp'],
  ['aircon', 'aircond', 'ekon', 'ac'],
  ['wash', 'cuci', 'basuh'],
];

/** A name or a keyword of a sub-category, or of its parent. */
export interface CatalogPhrase {
  subcategory: Category;
  /** The phrase's words without spaces. */
  joinedWords: string;
  isName: boolean;
}

type Tokenizer = (text: string) => string[];

function listTexts({ names, keywords }: Category): string[] {
  return [...Object.values(names), ...keywords];
}

function indexPhrases(tokenize: Tokenizer): Map<string, CatalogPhrase[]> {
  const phrasesByToken = new Map<string, CatalogPhrase[]>();

  function addPhrase(subcategory: Category, text: string, tokens: string[]): void {
    const joinedWords = splitWords(text).join('');
    const isName = Object.values(subcategory.names).includes(text);
    const phrase = { subcategory, joinedWords, isName };
    for (const token of new Set([joinedWords, ...tokens])) {
      phrasesByToken.set(token, [...(phrasesByToken.get(token) ?? []), phrase]);
    }
  }

  for (const parent of listChildCategories(BUNDLED_CATEGORIES, null)) {
    const subcategories = listChildCategories(BUNDLED_CATEGORIES, parent.id);
    const childTokens = subcategories.flatMap(listTexts).flatMap(tokenize);
    for (const subcategory of subcategories) {
      for (const text of listTexts(subcategory)) addPhrase(subcategory, text, tokenize(text));
    }
    // A parent's whole name finds all of its sub-categories. A part of it does so only if it finds
    // none of them directly: "pet", from "Family and pet care", must not find babysitters.
    for (const text of listTexts(parent)) {
      const tokens = difference(tokenize(text), childTokens);
      for (const subcategory of subcategories) addPhrase(subcategory, text, tokens);
    }
  }
  return phrasesByToken;
}

const getPhrasesByWord = once(() => indexPhrases(splitWords));
const getPhrasesByPrefix = once(() => indexPhrases(listTokens));

/** A whole word is not also a prefix: "cat" (paint) must not find "catering". */
function lookUpToken(token: string): CatalogPhrase[] {
  return getPhrasesByWord().get(token) ?? getPhrasesByPrefix().get(token) ?? [];
}

function listSynonyms(word: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word];
}

function getStem(token: string): string {
  const singular = token.replace(/s$/, '');
  return getPhrasesByWord().has(singular) ? singular : token.replace(SUFFIX_PATTERN, '');
}

/** Adds the stem of a token that the catalog lacks. "tandas" is thus not a plural of "tanda". */
export function listTokenForms(token: string): string[] {
  return lookUpToken(token).length > 0 ? [token] : uniq([token, getStem(token)]);
}

export function isCatalogWord(word: string): boolean {
  return listTokenForms(word)
    .flatMap(listSynonyms)
    .some((form) => getPhrasesByWord().has(form));
}

export function isCatalogPhrase(words: string[]): boolean {
  const token = words.join('');
  return lookUpToken(token).some(({ joinedWords }) => joinedWords === token);
}

/** Lists the names and keywords, in any language, that have `token`. */
export function findPhrases(token: string): CatalogPhrase[] {
  return listTokenForms(token).flatMap(listSynonyms).flatMap(lookUpToken);
}
