import { isCatalogPhrase } from './category-vocabulary';
import { listSegmentations, type Segmentation } from './segmentations';
import { listStopWordIndexes } from './stop-words';
import { splitWords } from './words';

/** The number of segmentations grows exponentially, so later words are ignored. */
const MAX_QUERY_WORD_COUNT = 16;

export interface SearchTerms {
  words: string[];
  segmentations: Segmentation[];
}

export function createTerms(words: string[]): SearchTerms {
  return { words, segmentations: listSegmentations(words) };
}

export function parseTerms(text: string): SearchTerms {
  return createTerms(splitWords(text).slice(0, MAX_QUERY_WORD_COUNT));
}

/** Returns true if a word and a neighbour form a catalog phrase, as in "tukang cat" and 装修. */
function completesPhrase(words: string[], index: number): boolean {
  const pairs = [words.slice(Math.max(index - 1, 0), index + 1), words.slice(index, index + 2)];
  return pairs.some((pair) => pair.length === 2 && isCatalogPhrase(pair));
}

/** Returns `terms` unchanged if they are all stop words. */
export function omitStopWords(terms: SearchTerms, stopPhrases: string[][]): SearchTerms {
  const stopWordIndexes = listStopWordIndexes(terms.words, stopPhrases).filter(
    (index) => !completesPhrase(terms.words, index),
  );
  const omitIndexes = (values: string[]): string[] =>
    values.filter((_, index) => !stopWordIndexes.includes(index));
  const words = omitIndexes(terms.words);
  if (words.length === 0 || stopWordIndexes.length === 0) return terms;

  // A stop word may be a part of its neighbour's token, as 修 is in the name 阿修哥.
  const originalSegmentations = terms.segmentations.map(omitIndexes);
  return { words, segmentations: [...originalSegmentations, ...listSegmentations(words)] };
}

export function matchesTerms(
  { segmentations }: SearchTerms,
  hasToken: (token: string) => boolean,
): boolean {
  return segmentations.some((tokens) => tokens.every((token) => hasToken(token)));
}
