import { listPrefixes, splitWords } from './words';

/** A shorter query word matches only a whole word, so that "AC" does not find "accounting". */
const MIN_PREFIX_LENGTH = 3;

function listWordTokens(word: string): string[] {
  return [word, ...listPrefixes(word, MIN_PREFIX_LENGTH, Infinity)];
}

/**
 * Lists the strings that find `text`: the prefixes of each word, the same prefixes joined to the
 * previous word, and the whole text without spaces. For Chinese, these are its characters and its
 * pairs of adjacent characters. The list may contain duplicates.
 */
export function listTokens(text: string): string[] {
  const words = splitWords(text);
  const tokens = words.flatMap((word, index) =>
    listWordTokens(word).flatMap((token) => [token, (words[index - 1] ?? '') + token]),
  );
  return words.length > 0 ? [...tokens, words.join('')] : [];
}
