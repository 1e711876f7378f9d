import { describeMessage, shouldNotify } from './message-text';

test.each([
  [{ kind: 'text', body: 'See you\nat ten' }, 'zh', 'See you at ten'],
  [{ kind: 'image', body: '' }, 'zh', '照片'],
  [{ kind: 'document', body: 'Sebut harga' }, 'ms', 'Dokumen · Sebut harga'],
] as const)('describes %j in "%s" as "%s"', (content, language, expectedText) => {
  expect(describeMessage(content, language)).toBe(expectedText);
});

test('truncates a long body to fit a push payload', () => {
  expect(describeMessage({ kind: 'text', body: '好'.repeat(4000) }, 'en')).toHaveLength(120);
});

test.each([
  ['missed', true],
  ['declined', false],
  ['ended', false],
])('a call entry with outcome "%s" notifies: %s', (outcome, expectedResult) => {
  expect(shouldNotify({ kind: 'call', body: '', outcome })).toBe(expectedResult);
});

test('a kind without an entry does not notify', () => {
  expect(shouldNotify({ kind: 'unknown', body: 'Hi' })).toBe(false);
});
