import {
  createExcerpt,
  parseSearchTerms,
  splitByMatches,
  type TextSegment,
} from './message-search';

const formatSegments = (segments: TextSegment[]) =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test('a query of whitespace has no terms', () => {
  expect(parseSearchTerms(' \u3000\n')).toEqual([]);
});

test.each([
  ['each occurrence', 'Sink or sink trap', 'SINK', '[Sink] or [sink] trap'],
  ['each term', 'Leak under the sink', 'sink leak', '[Leak] under the [sink]'],
  ['an accented letter', 'Le Café', 'cafe', 'Le [Café]'],
  ['a combining mark', 'Cafe\u0301 Dua', 'cafe', '[Cafe\u0301] Dua'],
  ['full-width text', '价格ＲＭ８０元', 'rm80', '价格[ＲＭ８０]元'],
  ['Chinese', '星期六可以吗', '期六', '星[期六]可以吗'],
  ['text after a character that folds to three', 'Hmm… ok', 'ok', 'Hmm… [ok]'],
  ['text after a surrogate pair', '🙏 thanks', 'thank', '🙏 [thank]s'],
])('splitByMatches marks %s', (_description, text, query, expected) => {
  expect(formatSegments(splitByMatches(text, parseSearchTerms(query)))).toBe(expected);
});

test.each([
  ['keeps a short prefix', 'Under the sink', 'Under the [sink]'],
  ['starts at a word', 'There is something wrong underneath my sink', '…underneath my [sink]'],
  ['shortens text without spaces', `${'水'.repeat(30)}sink`, `…${'水'.repeat(20)}[sink]`],
])('createExcerpt %s', (_description, text, expected) => {
  expect(formatSegments(createExcerpt(text, ['sink']))).toBe(expected);
});
