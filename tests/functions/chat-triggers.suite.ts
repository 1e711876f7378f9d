import { membershipSchema } from '@domain/conversation';
import { createHandlerContext } from '@tests/support/handler-context';

import { createConversation, createUser } from '../../dev/seed/factories';
import { handleMembershipUpdate } from '../../functions/src/chat/handle-membership-update';
import { getMembershipRef } from '../../functions/src/chat/membership-ref';
import { refreshPeerProfile } from '../../functions/src/chat/refresh-profiles';
import {
  computeSummary,
  refreshSummary,
  storeSummary,
} from '../../functions/src/chat/refresh-summary';
import { toTimestamp } from '../../functions/src/shared/timestamp';

async function createFixture() {
  const context = createHandlerContext();
  const { firestore } = context;
  const sender = await createUser(context, { displayName: 'Aisyah' });
  const recipient = await createUser(context, { displayName: 'Wei Ling' });
  const addMessage = (body, createdAtMs) =>
    createConversation(context, {
      user: sender,
      peer: recipient,
      messages: [{ sender, body, createdAtMs }],
      unreadCount: 1,
    });
  const conversationId = await addMessage('First', 1_000);
  const getMembership = async ({ userId }) =>
    membershipSchema.parse(
      (await getMembershipRef(firestore, conversationId, userId).get()).data(),
    );

  /** Writes the recipient's watermarks, and returns the arguments of the resulting trigger. */
  async function markRead(timeMs) {
    const before = await getMembership(recipient);
    const time = toTimestamp(timeMs * 1_000);
    await getMembershipRef(firestore, conversationId, recipient.userId).update({
      lastDeliveredAt: time,
      lastReadAt: time,
    });
    return [firestore, before, await getMembership(recipient)];
  }

  return { firestore, sender, recipient, conversationId, addMessage, getMembership, markRead };
}

describe('refreshSummary', () => {
  test('counts a message once when the trigger repeats', async () => {
    const { firestore, conversationId, recipient, getMembership } = await createFixture();

    await Promise.all([
      refreshSummary(firestore, conversationId),
      refreshSummary(firestore, conversationId),
    ]);

    expect((await getMembership(recipient)).unreadCount).toBe(1);
  });

  test("does not count a user's own messages", async () => {
    const { sender, getMembership } = await createFixture();

    expect((await getMembership(sender)).unreadCount).toBe(0);
  });

  test('does not replace a summary with an earlier one', async () => {
    const { firestore, conversationId, recipient, addMessage, getMembership } =
      await createFixture();
    const earlierSummary = await computeSummary(firestore, conversationId);
    await addMessage('Second', 2_000);

    await storeSummary(firestore, earlierSummary);

    expect((await getMembership(recipient)).lastMessage.snippet.body).toBe('Second');
  });
});

describe('handleMembershipUpdate', () => {
  test("copies the watermarks to the sender's membership", async () => {
    const { sender, markRead, getMembership } = await createFixture();

    await handleMembershipUpdate(...(await markRead(1_000)));

    expect(await getMembership(sender)).toMatchObject({
      peerLastDeliveredAt: 1_000_000,
      peerLastReadAt: 1_000_000,
    });
  });

  test('recomputes the unread count from the read watermark', async () => {
    const { recipient, addMessage, markRead, getMembership } = await createFixture();
    await addMessage('Second', 2_000);

    await handleMembershipUpdate(...(await markRead(1_000)));

    expect((await getMembership(recipient)).unreadCount).toBe(1);
  });

  test('keeps the later watermark when triggers arrive out of order', async () => {
    const { sender, addMessage, markRead, getMembership } = await createFixture();
    await addMessage('Second', 2_000);
    const firstEvent = await markRead(1_000);
    const secondEvent = await markRead(2_000);

    await handleMembershipUpdate(...secondEvent);
    await handleMembershipUpdate(...firstEvent);

    expect((await getMembership(sender)).peerLastReadAt).toBe(2_000_000);
  });
});

test("refreshPeerProfile copies a new name to the peer's membership", async () => {
  const { firestore, sender, recipient, getMembership } = await createFixture();
  await firestore.doc(`users/${sender.userId}`).update({ displayName: 'Aisyah R.' });

  await refreshPeerProfile(firestore, sender.userId);

  expect((await getMembership(recipient)).peer.displayName).toBe('Aisyah R.');
});
