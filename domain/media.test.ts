import { mediaCallables, MEGABYTE, normalizeMime } from './media';

function isValidRequest(fields: object) {
  return mediaCallables.createUpload.input.safeParse({
    attachmentId: '0b6f7c1e-5a0d-4c53-9d0e-2f1b8a7c6d5e',
    purpose: 'message',
    conversationId: 'a_b',
    kind: 'image',
    mime: 'image/jpeg',
    sizeBytes: 1,
    thumbnailSizeBytes: 1,
    ...fields,
  }).success;
}

describe.each([
  ['image', 'image/jpeg', 16],
  ['video', 'video/quicktime', 100],
  ['document', 'application/pdf', 100],
])('an upload of kind %s', (kind, mime, limitMegabytes) => {
  const limitBytes = limitMegabytes * MEGABYTE;

  test.each([
    [0, false],
    [limitBytes, true],
    [limitBytes + 1, false],
  ])('with %i bytes is valid: %s', (sizeBytes, expected) => {
    expect(isValidRequest({ kind, mime, sizeBytes })).toBe(expected);
  });
});

const PHOTO_FIELDS = { purpose: 'profile-photo', conversationId: null };

test('accepts a profile photo', () => {
  expect(isValidRequest(PHOTO_FIELDS)).toBe(true);
});

test.each([
  ['an image that is not a JPEG', { mime: 'image/svg+xml' }],
  ['a video with a document type', { kind: 'video', mime: 'application/pdf' }],
  ['a message without a conversation', { conversationId: null }],
  ['a video as a profile photo', { ...PHOTO_FIELDS, kind: 'video', mime: 'video/mp4' }],
  ['a photo without a thumbnail', { ...PHOTO_FIELDS, thumbnailSizeBytes: null }],
  ['an attachmentId that is a path', { attachmentId: '../a.pdf' }],
])('rejects %s', (_description, fields) => {
  expect(isValidRequest(fields)).toBe(false);
});

test.each([
  ['document', 'Text/Plain; charset=UTF-8', 'text/plain'],
  ['document', null, 'application/octet-stream'],
  ['video', 'application/mp4', 'video/mp4'],
  ['image', 'image/heic', 'image/jpeg'],
])('normalizes the %s type %j to %j', (kind, mime, expected) => {
  expect(normalizeMime(kind, mime)).toBe(expected);
});
