import { canDeleteForEveryone, canEditMessage, EDIT_WINDOW_MS } from './message-change';
import { HOUR_MS } from './time';

const message = { senderId: 'owner', content: { kind: 'text', body: 'Hi' }, createdAt: 0 };

test.each([
  [EDIT_WINDOW_MS - 1, true],
  [EDIT_WINDOW_MS, false],
])('canEditMessage after %i ms returns %s', (nowMs, expected) => {
  expect(canEditMessage(message, 'owner', nowMs)).toBe(expected);
});

test('a device whose clock is ahead can edit the message that it just sent', () => {
  expect(canEditMessage({ ...message, queuedAt: HOUR_MS * 1_000 }, 'owner', HOUR_MS)).toBe(true);
});

test('a call entry cannot be deleted for everyone', () => {
  const callEntry = { ...message, content: { kind: 'call', body: '' } };

  expect(canDeleteForEveryone(callEntry, 'owner')).toBe(false);
});
