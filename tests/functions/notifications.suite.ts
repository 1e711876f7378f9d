import { getMemberIds } from '@domain/conversation';
import { cacheSeed } from '@tests/support/cached-seed';
import { createBlock, createHandlerContext, seedCategory } from '@tests/support/handler-context';

import { createConversation, createPublishedProvider, createUser } from '../../dev/seed/factories';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import {
  listDeviceTokens,
  MAX_TOKENS_PER_USER,
  registerDeviceToken,
  removeUserDeviceTokens,
  unregisterDeviceToken,
} from '../../functions/src/notifications/device-tokens';
import { notifyRecipient } from '../../functions/src/notifications/notify-recipient';
import { notifyUser } from '../../functions/src/notifications/notify-user';
import { toTimestamp } from '../../functions/src/shared/timestamp';

const DEVICE_TOKEN = { token: 'token-1', platform: 'ios' } as const;

const seedMembers = cacheSeed(async (context) => {
  const sender = await createUser(context, { displayName: 'Hafiz' });
  const recipient = await createUser(context, { displayName: 'Wei Ling', language: 'zh' });
  const conversationId = await createConversation(context, { user: recipient, peer: sender });
  await registerDeviceToken(context, DEVICE_TOKEN, recipient);
  return { sender, recipient, conversationId };
});

async function createFixture() {
  const context = createHandlerContext();
  const sendPush = jest.fn().mockResolvedValue({ invalidTokens: [] });
  context.gateways.push = { send: sendPush };
  const { sender, recipient, conversationId } = await seedMembers(context);
  const message = {
    id: 'message-1',
    conversationId,
    senderId: sender.userId,
    memberIds: getMemberIds(sender.userId, recipient.userId),
    createdAt: 1_000,
    updatedAt: 1_000,
    content: { kind: 'text', body: 'Hi' },
  };
  const listTokens = ({ userId }) => listDeviceTokens(context.firestore, userId);
  return { context, sendPush, sender, recipient, conversationId, message, listTokens };
}

describe('device tokens', () => {
  test('a token moves to the account that registered it last', async () => {
    const { context, sender, recipient, listTokens } = await createFixture();

    await registerDeviceToken(context, DEVICE_TOKEN, sender);

    expect(await listTokens(sender)).toEqual([DEVICE_TOKEN]);
    expect(await listTokens(recipient)).toEqual([]);
  });

  test('unregisterDeviceToken removes the token', async () => {
    const { context, recipient, listTokens } = await createFixture();

    await unregisterDeviceToken(context, { token: DEVICE_TOKEN.token });

    expect(await listTokens(recipient)).toEqual([]);
  });

  test('the oldest token is removed above the limit per user', async () => {
    const { context, recipient, listTokens } = await createFixture();

    for (let index = 0; index < MAX_TOKENS_PER_USER; index += 1) {
      await registerDeviceToken(context, { token: `new-${index}`, platform: 'ios' }, recipient);
    }

    expect(await listTokens(recipient)).toHaveLength(MAX_TOKENS_PER_USER);
    expect(await listTokens(recipient)).not.toContainEqual(DEVICE_TOKEN);
  });

  test('removeUserDeviceTokens removes every token of the user', async () => {
    const { context, recipient, listTokens } = await createFixture();
    await registerDeviceToken(context, { token: 'token-2', platform: 'android' }, recipient);

    await removeUserDeviceTokens(context.firestore, recipient.userId);

    expect(await listTokens(recipient)).toEqual([]);
  });
});

describe('a new message', () => {
  test("notifies the recipient with the sender's name and the thread's route", async () => {
    const { context, sendPush, recipient, conversationId, message } = await createFixture();

    await notifyRecipient(context, message);

    const data = { userId: recipient.userId, route: `/conversation/${conversationId}` };
    expect(sendPush.mock.calls).toMatchObject([
      [recipient.userId, { deviceTokens: [DEVICE_TOKEN], title: 'Hafiz', body: 'Hi', data }],
    ]);
  });

  test("is described in the recipient's language", async () => {
    const { context, sendPush, message } = await createFixture();

    await notifyRecipient(context, { ...message, content: { kind: 'image', body: '' } });

    expect(sendPush.mock.lastCall[1].body).toBe('照片');
  });

  test('from a provider has the business name as its title', async () => {
    const { context, sendPush, sender, recipient, message } = await createFixture();
    await seedCategory(context);
    await createPublishedProvider(context, sender);
    const enquiry = { user: recipient, peer: sender, isEnquiry: true };
    const conversationId = await createConversation(context, enquiry);

    await notifyRecipient(context, { ...message, conversationId });

    expect(sendPush.mock.lastCall[1].title).toBe('Hafiz Plumbing');
  });

  test('notifies once when its trigger repeats', async () => {
    const { context, sendPush, message } = await createFixture();

    await Promise.all([notifyRecipient(context, message), notifyRecipient(context, message)]);
    await notifyRecipient(context, message);

    expect(sendPush).toHaveBeenCalledTimes(1);
  });

  test.each(['lastReadAt', 'clearedAt'])('does not notify once %s covers it', async (field) => {
    const { context, sendPush, recipient, conversationId, message } = await createFixture();
    await getMembershipRef(context.firestore, conversationId, recipient.userId).update({
      [field]: toTimestamp(message.createdAt),
    });

    await notifyRecipient(context, message);

    expect(sendPush).not.toHaveBeenCalled();
  });

  test.each([{ notificationsEnabled: false }, { status: 'suspended' }, { status: 'deleted' }])(
    'does not notify an account with %j',
    async (changes) => {
      const { context, sendPush, recipient, message } = await createFixture();
      await context.firestore.doc(`users/${recipient.userId}`).update(changes);

      await notifyRecipient(context, message);

      expect(sendPush).not.toHaveBeenCalled();
    },
  );

  test('does not notify once the sender has deleted it', async () => {
    const { context, sendPush, message } = await createFixture();
    await context.firestore.doc(`messages/${message.id}`).set({ kind: 'deleted' });

    await notifyRecipient(context, message);

    expect(sendPush).not.toHaveBeenCalled();
  });

  test('does not notify once the recipient has blocked the sender', async () => {
    const { context, sendPush, sender, recipient, message } = await createFixture();
    await createBlock(context, recipient, sender);

    await notifyRecipient(context, message);

    expect(sendPush).not.toHaveBeenCalled();
  });

  test('does not fail its trigger when the push gateway fails', async () => {
    const { context, sendPush, message } = await createFixture();
    sendPush.mockRejectedValue(new Error('PUSH_WEBHOOK_URL responded with status 502'));

    await expect(notifyRecipient(context, message)).resolves.toBeUndefined();
    expect(sendPush).toHaveBeenCalled();
  });
});

test('removes a token that the push gateway reports as invalid', async () => {
  const { context, sendPush, recipient, message, listTokens } = await createFixture();
  sendPush.mockResolvedValue({ invalidTokens: [DEVICE_TOKEN.token] });

  await notifyRecipient(context, message);

  expect(await listTokens(recipient)).toEqual([]);
});

test.each([
  ['has high priority', { priority: 'high' }],
  ['expires with the ring timeout', { ttlSeconds: 45 }],
])('the push of an incoming call %s', async (_description, expectedFields) => {
  const { context, sendPush, recipient, conversationId } = await createFixture();

  await notifyUser(context, recipient.userId, {
    id: 'call-1',
    category: 'incoming-call',
    conversationId,
    route: '/',
    createText: () => ({ title: 'Hafiz', body: 'Incoming call' }),
  });

  expect(sendPush.mock.lastCall[1]).toMatchObject(expectedFields);
});

test.each([
  ['message', 0],
  ['incoming-call', 1],
])('in a muted chat, the category "%s" sends %i notifications', async (category, expectedCount) => {
  const { context, sendPush, recipient, conversationId } = await createFixture();
  await getMembershipRef(context.firestore, conversationId, recipient.userId).update({
    isMuted: true,
  });

  await notifyUser(context, recipient.userId, {
    id: 'notification-1',
    category,
    conversationId,
    route: '/',
    createText: () => ({ title: 'Hafiz', body: 'Hi' }),
  });

  expect(sendPush).toHaveBeenCalledTimes(expectedCount);
});
