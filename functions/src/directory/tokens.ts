import { MAX_SEARCH_TEXT_LENGTH } from '@domain/directory';

import { listPrefixes, splitWords } from './words';

/** A shorter query word matches only a whole word, so that "AC" does not find "accounting". */
const MIN_PREFIX_LENGTH = 3;

function listWordTokens(word: string): string[] {
  return [word, ...listPrefixes(word, MIN_PREFIX_LENGTH, Infinity)];
}

/**
 * Lists the strings that find `text`: the prefixes of each word, the same prefixes joined to the
 * previous word, and its leading words without spaces. For Chinese, these include its characters
 * and its pairs of adjacent characters. The list may contain duplicates.
 */
export function listTokens(text: string): string[] {
  const words = splitWords(text);
  const tokens = words.flatMap((word, index) =>
    listWordTokens(word).flatMap((token) => [token, (words[index - 1] ?? '') + token]),
  );
  const leadingPhrases = words.map((_, index) => words.slice(0, index + 1).join(''));
  // Normalization can expand one character to 18, and a listing must stay under 1 MiB.
  return [...tokens, ...leadingPhrases].filter(({ length }) => length <= MAX_SEARCH_TEXT_LENGTH);
}
