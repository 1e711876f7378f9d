import { memoize } from 'es-toolkit/function';

import { parseMessageContent, type RawContent } from './message-content';
import { collapseWhitespace, foldText } from './text';

/** The most characters that an excerpt shows before its first match. */
const MAX_EXCERPT_PREFIX_LENGTH = 20;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the folded words of `query`. */
export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(' ')
    .filter((term) => term !== '');
}

/** Returns the text that a search reads and shows: the body, and the name of a document. */
export function getSearchableText(rawContent: RawContent): string {
  const content = parseMessageContent(rawContent);
  const fileName = content?.kind === 'document' ? content.attachment.fileName : '';
  return collapseWhitespace(`${fileName} ${rawContent.body}`);
}

/** Splits `text` into the segments that match one of the folded `terms`, and those between them. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  // Folding can change the length, so each character is folded separately to keep its offset.
  const foldCharacter = memoize((character: string) =>
    character === ' ' ? character : foldText(character),
  );
  const matchedOffsets = findMatchedOffsets(Array.from(text, foldCharacter).join(''), terms);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const character of text) {
    const { length } = foldCharacter(character);
    const isMatch = matchedOffsets.slice(offset, offset + length).includes(true);
    const lastSegment = segments.at(-1);
    // A combining mark folds to nothing, and stays with its base character.
    if (lastSegment && (length === 0 || lastSegment.isMatch === isMatch)) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
    offset += length;
  }
  return segments;
}

/** Splits as `splitByMatches` does, and shortens the start so that the first match is visible. */
export function createExcerpt(text: string, terms: string[]): TextSegment[] {
  const segments = splitByMatches(text, terms);
  const [prefix, ...laterSegments] = segments;
  if (prefix === undefined || prefix.isMatch || laterSegments.length === 0) return segments;
  const characters = Array.from(prefix.text);
  if (characters.length <= MAX_EXCERPT_PREFIX_LENGTH) return segments;

  const shortPrefix = characters.slice(-MAX_EXCERPT_PREFIX_LENGTH).join('');
  const wholeWords = shortPrefix.slice(shortPrefix.indexOf(' ') + 1);
  return [{ text: `…${wholeWords}`, isMatch: false }, ...laterSegments];
}

/** Returns, for each UTF-16 offset of `foldedText`, whether one of `terms` covers it. */
function findMatchedOffsets(foldedText: string, terms: string[]): boolean[] {
  const matchedOffsets = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      matchedOffsets.fill(true, start, start + term.length);
      start = foldedText.indexOf(term, start + term.length);
    }
  }
  return matchedOffsets;
}
