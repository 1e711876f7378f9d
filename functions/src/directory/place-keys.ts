import type { Coordinates } from '@domain/geo';
import { truncateText } from '@domain/text';
import { range, uniq, windowed } from 'es-toolkit';

import { computeSha256 } from '../shared/hash';
import { isChineseCharacter, listPrefixes, splitWords } from './words';

/** About 28 km. Areas that have the same name in different cells are different places. */
const CELL_SIZE_DEGREES = 0.25;
const PLACE_ID_LENGTH = 24;
const MAX_PREFIX_LENGTH = 30;
const MAX_NAME_WORD_COUNT = 4;
const MAX_CHINESE_NAME_LENGTH = 8;

/** Returns the form of an area label that ignores case, accents, spacing and punctuation. */
export function normalizePlaceName(label: string): string {
  return splitWords(label).join('');
}

export function getPlaceId({ areaLabel, lat, lng }: Coordinates & { areaLabel: string }): string {
  const cell = [lat, lng].map((degrees) => Math.floor(degrees / CELL_SIZE_DEGREES));
  return computeSha256([normalizePlaceName(areaLabel), ...cell].join(':')).slice(
    0,
    PLACE_ID_LENGTH,
  );
}

/** Returns a place's `searchKeys`: its whole name, and each prefix that starts at a word. */
export function buildPlaceKeys(label: string): string[] {
  const words = splitWords(label);
  const prefixes = words.flatMap((_, index) =>
    listPrefixes(words.slice(index).join(''), 1, MAX_PREFIX_LENGTH),
  );
  return uniq([getNameKey(words), ...prefixes]);
}

/** Returns the key of the places whose name continues `text`, or "" if `text` has no words. */
export function getPrefixKey(text: string): string {
  return truncateText(normalizePlaceName(text), MAX_PREFIX_LENGTH);
}

/** Returns the keys of the places whose whole name occurs in `address`. */
export function listAddressKeys(address: string): string[] {
  const words = splitWords(address);
  const phrases = range(1, MAX_CHINESE_NAME_LENGTH + 1)
    .flatMap((size) => windowed(words, size))
    .filter((phrase) => phrase.length <= MAX_NAME_WORD_COUNT || phrase.every(isChineseCharacter));
  return uniq(phrases.map(getNameKey));
}

function getNameKey(words: string[]): string {
  return `name:${words.join('')}`;
}
