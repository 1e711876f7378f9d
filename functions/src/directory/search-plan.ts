import { BUNDLED_CATEGORIES, type Category, listChildCategories } from '@domain/category';
import { memoize, minBy, sortBy, uniq } from 'es-toolkit';

import { listTokenForms } from './category-vocabulary';
import { MAX_BOX_QUERY_KEY_COUNT } from './firestore-index';
import {
  createPhraseFinder,
  listSubcategories,
  type PhraseFinder,
  resolveLongestRun,
  resolveSubcategories,
} from './resolve-subcategories';
import { getCategoryKey } from './search-keys';
import { matchesTerms, omitStopWords, parseTerms, type SearchTerms } from './search-terms';
import { FILLER_PHRASES, STOP_PHRASES } from './stop-words';

export interface IndexedListing {
  categoryId: string;
  searchKeys: string[];
}

export interface SearchPlan {
  /** Every match has at least one of these search keys. Empty if the index cannot filter. */
  queryKeys: string[];
  isMatch: (listing: IndexedListing) => boolean;
}

/** A listing matches if its own search keys and its sub-category together supply all of `terms`. */
interface TextCondition {
  terms: SearchTerms;
  findSubcategories: (token: string) => Category[];
}

interface IndexFilter {
  keys: string[];
  /** The number of sub-categories that `keys` select, as an estimate of the listings to scan. */
  subcategoryCount: number;
}

/**
 * Firestore allows one array filter in a query. The plan gives it to the most selective condition,
 * which is the category or one word, and `isMatch` applies all conditions to the query's results.
 */
export function createSearchPlan(text: string, categoryId: string | null): SearchPlan {
  const condition = createTextCondition(text, createPhraseFinder(categoryId));

  // minBy keeps the first of equal filters, and a longer word is usually rarer.
  const filters = sortBy([...condition.terms.words.entries()], [([, word]) => -word.length]).map(
    ([wordIndex]) => createWordFilter(condition, wordIndex),
  );
  if (categoryId !== null) filters.unshift(createCategoryFilter(categoryId));

  return {
    queryKeys: minBy(filters, ({ subcategoryCount }) => subcategoryCount)?.keys ?? [],
    isMatch: (listing) =>
      (categoryId === null || listing.searchKeys.includes(getCategoryKey(categoryId))) &&
      matchesText(listing, condition),
  };
}

/**
 * Plans the search for when no listing has every word: the sub-categories that a part of `text`
 * names, as in "plumber Puchong". Returns null if there are none.
 */
export function createFallbackPlan(text: string, categoryId: string | null): SearchPlan | null {
  const findTokenPhrases = createPhraseFinder(categoryId);
  const { terms } = createTextCondition(text, findTokenPhrases);
  // If the whole text names sub-categories, the first search has already covered them.
  if (resolveSubcategories(terms, findTokenPhrases).length > 0) return null;

  const subcategories = resolveLongestRun(terms.words, findTokenPhrases);
  if (subcategories.length === 0) return null;
  return {
    queryKeys: createIndexFilter([], subcategories).keys,
    isMatch: (listing) => subcategories.some(({ id }) => id === listing.categoryId),
  };
}

function createTextCondition(text: string, findTokenPhrases: PhraseFinder): TextCondition {
  const allTerms = parseTerms(text);
  const nonStopTerms = omitStopWords(allTerms, STOP_PHRASES);

  // A stop word stays if it helps name a category, as in "car service".
  for (const terms of [allTerms, omitStopWords(allTerms, FILLER_PHRASES), nonStopTerms]) {
    const namedSubcategories = resolveSubcategories(terms, findTokenPhrases);
    if (namedSubcategories.length === 0) continue;
    // Another sub-category supplies only its name: "Car repair" with a battery offering matches
    // "car battery", but its keywords "servis kereta" and "ac mobil" do not match "servis AC".
    const findSubcategories = (token: string): Category[] => [
      ...namedSubcategories,
      ...listSubcategories(findTokenPhrases(token).filter(({ isName }) => isName)),
    ];
    return { terms, findSubcategories };
  }
  return {
    terms: nonStopTerms,
    findSubcategories: (token) => listSubcategories(findTokenPhrases(token)),
  };
}

function createCategoryFilter(categoryId: string): IndexFilter {
  const childCount = listChildCategories(BUNDLED_CATEGORIES, categoryId).length;
  return { keys: [getCategoryKey(categoryId)], subcategoryCount: Math.max(childCount, 1) };
}

function createWordFilter(
  { terms, findSubcategories }: TextCondition,
  wordIndex: number,
): IndexFilter {
  const tokens = uniq(terms.segmentations.flatMap((segmentation) => segmentation[wordIndex] ?? []));
  return createIndexFilter(
    uniq(tokens.flatMap(listTokenForms)),
    uniq(tokens.flatMap(findSubcategories)),
  );
}

/** Above Firestore's limit on keys, selects the parents of `subcategories`, or else every listing. */
function createIndexFilter(tokens: string[], subcategories: Category[]): IndexFilter {
  const subcategoryIds = subcategories.map(({ id }) => id);
  const parentIds = uniq(subcategories.map(({ id, parentId }) => parentId ?? id));
  const keys = [subcategoryIds, parentIds]
    .map((categoryIds) => [...tokens, ...categoryIds.map(getCategoryKey)])
    .find(({ length }) => length <= MAX_BOX_QUERY_KEY_COUNT);
  return keys
    ? { keys, subcategoryCount: subcategories.length }
    : { keys: [], subcategoryCount: Infinity };
}

function matchesText(
  { categoryId, searchKeys }: IndexedListing,
  { terms, findSubcategories }: TextCondition,
): boolean {
  const hasToken = memoize(
    (token: string) =>
      listTokenForms(token).some((form) => searchKeys.includes(form)) ||
      findSubcategories(token).some(({ id }) => id === categoryId),
  );
  return matchesTerms(terms, hasToken);
}
