import { deriveMessageStatus } from './message';

const WATERMARKS = { peerLastReadAt: 100, peerLastDeliveredAt: 200 };

test.each([
  [100, 'read'],
  [101, 'delivered'],
  [200, 'delivered'],
  [201, 'sent'],
])('a message created at %i is "%s"', (createdAt, expected) => {
  expect(deriveMessageStatus({ sendState: 'sent', createdAt }, WATERMARKS)).toBe(expected);
});

test.each(['sending', 'sent', 'failed'])(
  'an unsynced message keeps sendState "%s"',
  (sendState) => {
    expect(deriveMessageStatus({ sendState, createdAt: null }, WATERMARKS)).toBe(sendState);
  },
);
