import { isChineseCharacter } from './words';

/** One way to group a query's words. Element `i` is the token that contains word `i`. */
export type Segmentation = string[];

/**
 * Lists the ways to group `words` into tokens, so that spacing does not matter: each word alone or
 * joined to a neighbour, or all words joined. A listing matches if it has every token of one.
 */
export function listSegmentations(words: string[]): Segmentation[] {
  return [words.map(() => words.join('')), ...listPairings(words, false)];
}

function listPairings(words: string[], followsSingleCharacter: boolean): Segmentation[] {
  const [first, second] = words;
  if (first === undefined) return [[]];

  const segmentations: Segmentation[] = [];
  // Adjacent Chinese characters form a word: 家电 must not match a separate 家 and 电.
  if (!(followsSingleCharacter && isChineseCharacter(first))) {
    const remainders = listPairings(words.slice(1), isChineseCharacter(first));
    segmentations.push(...remainders.map((remainder) => [first, ...remainder]));
  }
  if (second !== undefined) {
    const pair = first + second;
    const remainders = listPairings(words.slice(2), false);
    segmentations.push(...remainders.map((remainder) => [pair, pair, ...remainder]));
  }
  return segmentations;
}
