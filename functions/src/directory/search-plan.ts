import { BUNDLED_CATEGORIES, listChildCategories } from '@domain/category';
import { foldText } from '@domain/text';
import { memoize, minBy, sortBy, uniq } from 'es-toolkit';

import { findSubcategories } from './category-vocabulary';
import { MAX_QUERY_KEY_COUNT } from './firestore-index';
import { getCategoryKey } from './search-keys';
import { listSegmentations, type Segmentation } from './segmentations';
import { splitWords } from './words';

/** The number of segmentations grows exponentially, so later words are ignored. */
const MAX_QUERY_WORD_COUNT = 16;

/** People add these words from habit, and most matching listings do not contain them. */
const STOP_WORD_PATTERN =
  /\b(?:near me|nearby|near|in|and|services?|dekat sini|berdekatan|terdekat|cari|dan|di|jasa|perkhidmatan)\b|附近的?|服务|找/g;

export interface IndexedListing {
  categoryId: string;
  searchKeys: string[];
}

export interface SearchPlan {
  /** Every match has at least one of these search keys. Empty if every listing matches. */
  queryKeys: string[];
  isMatch: (listing: IndexedListing) => boolean;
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
  const words = listQueryWords(text);
  const segmentations = listSegmentations(words);

  // minBy keeps the first of equal filters, and a longer word is usually rarer.
  const filters = sortBy([...words.entries()], [([, word]) => -word.length]).map(([wordIndex]) =>
    createWordFilter(segmentations, wordIndex),
  );
  if (categoryId !== null) filters.unshift(createCategoryFilter(categoryId));

  return {
    queryKeys: minBy(filters, ({ subcategoryCount }) => subcategoryCount)?.keys ?? [],
    isMatch: (listing) =>
      (categoryId === null || listing.searchKeys.includes(getCategoryKey(categoryId))) &&
      matchesText(listing, segmentations),
  };
}

/** Omits stop words, unless they are the whole query or help name a category ("car service"). */
function listQueryWords(text: string): string[] {
  const allWords = splitWords(text).slice(0, MAX_QUERY_WORD_COUNT);
  const otherWords = splitWords(foldText(text).replace(STOP_WORD_PATTERN, ' '));
  const segmentations = listSegmentations(allWords);
  const namesCategory = BUNDLED_CATEGORIES.some(({ id }) =>
    matchesText({ categoryId: id, searchKeys: [] }, segmentations),
  );
  return namesCategory || otherWords.length === 0
    ? allWords
    : otherWords.slice(0, MAX_QUERY_WORD_COUNT);
}

function createCategoryFilter(categoryId: string): IndexFilter {
  const childCount = listChildCategories(BUNDLED_CATEGORIES, categoryId).length;
  return { keys: [getCategoryKey(categoryId)], subcategoryCount: Math.max(childCount, 1) };
}

function createWordFilter(segmentations: Segmentation[], wordIndex: number): IndexFilter {
  const tokens = uniq(segmentations.flatMap((segmentation) => segmentation[wordIndex] ?? []));
  const subcategories = uniq(tokens.flatMap(findSubcategories));
  const exceedsKeyLimit = tokens.length + subcategories.length > MAX_QUERY_KEY_COUNT;
  const categoryIds = subcategories.map(({ id, parentId }) =>
    exceedsKeyLimit ? (parentId ?? id) : id,
  );
  return {
    keys: [...tokens, ...uniq(categoryIds).map(getCategoryKey)],
    subcategoryCount: subcategories.length,
  };
}

function matchesText(
  { categoryId, searchKeys }: IndexedListing,
  segmentations: Segmentation[],
): boolean {
  const hasToken = memoize(
    (token: string) =>
      searchKeys.includes(token) || findSubcategories(token).some(({ id }) => id === categoryId),
  );
  return segmentations.some((tokens) => tokens.every(hasToken));
}
