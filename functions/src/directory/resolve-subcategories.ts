import type { Category } from '@domain/category';
import { memoize, uniq, windowed } from 'es-toolkit';

import { type CatalogPhrase, findPhrases, isCatalogWord } from './category-vocabulary';
import { createTerms, matchesTerms, type SearchTerms } from './search-terms';
import { isChineseCharacter } from './words';

/** Lists the phrases that have a token, within the search's category filter. */
export type PhraseFinder = (token: string) => CatalogPhrase[];

export function createPhraseFinder(categoryId: string | null): PhraseFinder {
  return memoize((token: string) =>
    findPhrases(token).filter(
      ({ subcategory: { id, parentId } }) =>
        categoryId === null || categoryId === id || categoryId === parentId,
    ),
  );
}

export function listSubcategories(phrases: CatalogPhrase[]): Category[] {
  return uniq(phrases.map(({ subcategory }) => subcategory));
}

function equalsWords({ joinedWords }: CatalogPhrase, words: string[]): boolean {
  return [joinedWords, `${joinedWords}s`].includes(words.join(''));
}

/** Lists the phrases that each have all of `terms`. */
function listMatchingPhrases(terms: SearchTerms, findTokenPhrases: PhraseFinder): CatalogPhrase[] {
  const firstTokens = uniq(terms.segmentations.flatMap((tokens) => tokens.slice(0, 1)));
  return firstTokens
    .flatMap((token) => findTokenPhrases(token))
    .filter(({ subcategory, joinedWords }) =>
      matchesTerms(
        terms,
        memoize((token) =>
          findTokenPhrases(token).some(
            (phrase) => phrase.subcategory === subcategory && phrase.joinedWords === joinedWords,
          ),
        ),
      ),
    );
}

/**
 * Lists the sub-categories that have all of `terms` in one name or keyword. A phrase that equals
 * `terms` excludes longer keywords, so "aircond" does not select "aircond kereta" (car repair).
 */
export function resolveSubcategories(
  terms: SearchTerms,
  findTokenPhrases: PhraseFinder,
): Category[] {
  const phrases = listMatchingPhrases(terms, findTokenPhrases);
  const exactPhrases = phrases.filter((phrase) => equalsWords(phrase, terms.words));
  if (exactPhrases.length === 0) return listSubcategories(phrases);
  return listSubcategories([...exactPhrases, ...phrases.filter(({ isName }) => isName)]);
}

/**
 * Lists the sub-categories that the longest run of whole `words` identifies: a run that equals a
 * phrase or, if there is none, a run that occurs in only one sub-category.
 */
export function resolveLongestRun(words: string[], findTokenPhrases: PhraseFinder): Category[] {
  for (let length = words.length; length > 0; length -= 1) {
    const runs = windowed(words, length)
      .filter((run) => run.every(isCatalogWord))
      .map((run) => ({ run, phrases: listMatchingPhrases(createTerms(run), findTokenPhrases) }));

    const exactPhrases = runs.flatMap(({ run, phrases }) =>
      phrases.filter((phrase) => equalsWords(phrase, run)),
    );
    if (exactPhrases.length > 0) return listSubcategories(exactPhrases);

    const unambiguousPhrases = runs
      .filter(({ run }) => !isChineseCharacter(run.join('')))
      .flatMap(({ phrases }) => (listSubcategories(phrases).length === 1 ? phrases : []));
    if (unambiguousPhrases.length > 0) return listSubcategories(unambiguousPhrases);
  }
  return [];
}
