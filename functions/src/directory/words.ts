import { foldText } from '@domain/text';

const WORD_PATTERN = /\p{Script=Han}|\p{N}+|[^\P{L}\p{Script=Han}]+/gu;

/**
 * Splits `text` into folded words: runs of letters, runs of digits and single Chinese characters.
 * "SS2" and "ss 2" therefore have the same words.
 */
export function splitWords(text: string): string[] {
  return foldText(text).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
}

export function isChineseCharacter(word: string): boolean {
  return /^\p{Script=Han}$/u.test(word);
}

/** Lists the prefixes of `text` that have `minLength` to `maxLength` code points. */
export function listPrefixes(text: string, minLength: number, maxLength: number): string[] {
  const characters = Array.from(text).slice(0, maxLength);
  return characters.map((_, index) => characters.slice(0, index + 1).join('')).slice(minLength - 1);
}
