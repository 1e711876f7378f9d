import { MAX_FILE_NAME_LENGTH } from '@domain/file-name';
import { MAX_MESSAGE_LENGTH } from '@domain/message-content';
import { encodeWaveform } from '@domain/waveform';
import {
  assertFails,
  assertSucceeds,
  CONVERSATION_ID,
  getRef,
  MESSAGE_ID,
  seedDocuments,
  sendMessage,
} from '@tests/support/rules';
import { deleteField, updateDoc } from 'firebase/firestore';

const ATTACHMENT_ID = MESSAGE_ID;
const OTHER_ID = '1c7a8d2f-6b1e-4d64-8e1f-3a2c9b8d7e6f';

const seedRecord = (fields: object) => seedDocuments({ [`attachments/${ATTACHMENT_ID}`]: fields });

describe('profile photo', () => {
  const objectPath = `profile-photo/owner/${ATTACHMENT_ID}`;
  const setPhoto = (photoPath: unknown) => updateDoc(getRef('owner', 'users/owner'), { photoPath });

  beforeEach(() =>
    seedRecord({ objectPath, ownerId: 'owner', purpose: 'profile-photo', status: 'verified' }),
  );

  test("allows the owner's verified profile photo", () => assertSucceeds(setPhoto(objectPath)));

  test('allows removing the photo', async () => {
    await setPhoto(objectPath);

    await assertSucceeds(setPhoto(null));
  });

  test.each([
    { ownerId: 'member' },
    { purpose: 'message' },
    { status: 'pending' },
    { status: 'removed' },
  ])('denies an upload with %j', async (fields) => {
    await seedRecord(fields);

    await assertFails(setPhoto(objectPath));
  });

  test.each([
    ['a path without a record', `profile-photo/owner/${OTHER_ID}`],
    ["a path that differs from the record's", `profile-photo/member/${ATTACHMENT_ID}`],
    ['text that is not a path', 'photo.jpg'],
    ['deleting the field', deleteField()],
  ])('denies %s', (_description, photoPath) => assertFails(setPhoto(photoPath)));
});

describe('message attachment', () => {
  const verifiedFields = {
    objectPath: `message/owner/${ATTACHMENT_ID}`,
    mime: 'video/mp4',
    sizeBytes: 1000,
  };
  const displayFields = { fileName: 'leak.mp4', width: 1280, height: 720, durationSec: 2.5 };

  function sendAttachment(fields = {}, attachmentFields = {}, messageId = ATTACHMENT_ID) {
    const attachment = { ...verifiedFields, ...displayFields, ...attachmentFields };
    return sendMessage({ kind: 'video', body: '', attachment, ...fields }, 'owner', messageId);
  }

  describe('of a voice message', () => {
    const waveform = encodeWaveform([0.2, 1]);

    beforeEach(() => seedRecord({ kind: 'voice' }));

    test('allows a waveform', () =>
      assertSucceeds(sendAttachment({ kind: 'voice' }, { waveform })));

    test('allows a reply, the write with the most document reads and expressions', async () => {
      await seedDocuments({ 'messages/quoted': { conversationId: CONVERSATION_ID } });

      await assertSucceeds(sendAttachment({ kind: 'voice', replyToId: 'quoted' }, { waveform }));
    });

    test.each([
      ['a missing waveform', {}, {}],
      ['an oversize waveform', {}, { waveform: `${waveform}0` }],
      ['a body', { body: 'Hi' }, { waveform }],
    ])('denies %s', (_description, fields, attachmentFields) =>
      assertFails(sendAttachment({ kind: 'voice', ...fields }, attachmentFields)),
    );
  });

  beforeEach(() =>
    seedRecord({
      ...verifiedFields,
      ownerId: 'owner',
      purpose: 'message',
      conversationId: CONVERSATION_ID,
      kind: 'video',
      status: 'verified',
    }),
  );

  test("allows the sender's verified upload", () => assertSucceeds(sendAttachment()));

  test('allows null dimensions and duration', () =>
    assertSucceeds(sendAttachment({}, { width: null, height: null, durationSec: null })));

  test('allows a caption of the maximum length', () =>
    assertSucceeds(sendAttachment({ body: 'a'.repeat(MAX_MESSAGE_LENGTH) })));

  test('allows a fileName of the maximum length', () =>
    assertSucceeds(sendAttachment({}, { fileName: '报'.repeat(MAX_FILE_NAME_LENGTH) })));

  test('denies the upload of another message', () => assertFails(sendAttachment({}, {}, OTHER_ID)));

  test.each([
    { ownerId: 'member' },
    { purpose: 'profile-photo' },
    { conversationId: 'owner_stranger' },
    { status: 'pending' },
    { status: 'removed' },
  ])('denies an upload with %j', async (fields) => {
    await seedRecord(fields);

    await assertFails(sendAttachment());
  });

  test.each([
    ["a kind that differs from the upload's", { kind: 'image' }],
    ['an attachment on a text message', { kind: 'text', body: 'Hi' }],
    ['an oversize caption', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
  ])('denies %s', (_description, fields) => assertFails(sendAttachment(fields)));

  test.each([
    ['another objectPath', { objectPath: `message/member/${ATTACHMENT_ID}` }],
    ['another mime', { mime: 'text/html' }],
    ['another sizeBytes', { sizeBytes: 1 }],
    ['an empty fileName', { fileName: '' }],
    ['an oversize fileName', { fileName: 'a'.repeat(MAX_FILE_NAME_LENGTH + 1) }],
    ['a width of 0', { width: 0 }],
    ['a height that is text', { height: '720' }],
    ['a negative durationSec', { durationSec: -1 }],
    ['an unknown field', { url: 'text' }],
  ])('denies an attachment with %s', (_description, fields) =>
    assertFails(sendAttachment({}, fields)),
  );
});
