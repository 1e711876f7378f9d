import { createConversation } from '../dev/seed/factories';
import {
  getBubble,
  getChatRow,
  getComposer,
  getStatusIcon,
  openChat,
  sendText,
} from './support/chat';
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';
import { getLongThreadUser } from './support/long-threads';
import { recordVoice, selectMessageAction, swipeToReply } from './support/message-actions';

test.describe('between two users', () => {
  let sender: SignedInDevice;
  let recipient: SignedInDevice;

  shareDevices(async ({ backend, devicePool }) => {
    sender = await devicePool.signInAs('Aisyah');
    recipient = await devicePool.signInAs('Hafiz');
    const messages = [
      { sender: recipient.user, body: 'Which day suits you?', createdAtMs: Date.now() },
    ];
    await createConversation(backend, { user: sender.user, peer: recipient.user, messages });
    await openChat(sender, 'Hafiz');
    await openChat(recipient, 'Aisyah');
  });

  test('a swipe replies with a quote', async () => {
    await getBubble(sender, 'Which day').hover();

    await swipeToReply(sender, getBubble(sender, 'Which day'));
    await sender.getButton('Cancel reply').waitFor();
    await sendText(sender, 'Friday');

    await expect(getBubble(recipient, 'Friday')).toContainText('Which day suits you?');
  });

  test('an edit made offline survives a restart', async () => {
    await getStatusIcon(sender, 'Friday', 'read').waitFor();
    await sender.setOnline(false);
    await selectMessageAction(sender, getBubble(sender, 'Friday'), 'edit');
    await getComposer(sender).fill('Saturday');
    await sender.getButton('Save edit').click();
    await getStatusIcon(sender, 'Saturday', 'sending').waitFor();

    await sender.page.reload();
    await sender.setOnline(true);

    await expect(getBubble(recipient, 'Saturday')).toContainText('Edited');
  });

  test('a received voice message seeks to a tapped position', async () => {
    await recordVoice(sender);
    await sender.getButton('Send').click();

    await recipient.page.getByRole('slider').click();

    await expect(recipient.page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  });

  test('a played voice message returns to its start', async () => {
    await recipient.getButton('Play voice message').click();

    await expect(recipient.page.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
  });

  test('a reply quotes a voice message by its kind', async () => {
    await selectMessageAction(recipient, recipient.getButton('Play voice message'), 'reply');

    await sendText(recipient, 'Got it');

    await expect(getBubble(sender, 'Got it')).toContainText('Voice message');
  });

  test('deleting for everyone removes the content from the recipient’s thread', async () => {
    await selectMessageAction(sender, sender.getButton('Play voice message'), 'deleteForEveryone');

    await expect(getBubble(recipient, 'Got it')).toContainText('Message deleted');
    await expect(recipient.page.getByRole('slider')).toBeHidden();
  });

  test('the server removes the upload of a deleted message', async ({ backend }) => {
    const uploads = backend.firestore
      .collection('attachments')
      .where('ownerId', '==', sender.user.userId);

    await expect.poll(async () => (await uploads.get()).docs[0].get('status')).toBe('removed');
  });

  test('deleting for me hides the message in only my thread', async () => {
    await selectMessageAction(recipient, getBubble(recipient, 'Got it'), 'deleteForMe');

    await expect(getBubble(recipient, 'Got it')).toBeHidden();
    await expect(getBubble(sender, 'Got it')).toBeVisible();
  });

  test('the snippet omits a message that was deleted for me', async () => {
    await recipient.getButton('Back').click();

    await expect(getChatRow(recipient, 'Aisyah')).toContainText('Message deleted');
  });
});

test.describe('an old message', () => {
  let device: SignedInDevice;

  const searchChats = (query: string) =>
    device.page.getByRole('searchbox', { name: 'Search chats' }).fill(query);

  shareDevices(async ({ backend, devicePool }) => {
    device = await devicePool.signInAs(await getLongThreadUser(backend, 'search'));
    await openChat(device, 'Wei Ling');
    await getBubble(device, 'Message 200').waitFor();
    await device.getButton('Back').click();
  });

  test('is the only result of a search with Chinese characters and "%"', async () => {
    await searchChats('星期 50%');

    await expect(device.getButton(/deposit/)).toHaveText([/50% deposit/]);
  });

  test('opens in its thread from the search result', async () => {
    await device.getButton(/50% deposit/).click();

    await expect(getBubble(device, '50% deposit')).toBeInViewport();
  });

  test('scrolls out of view when a reply to it is sent', async () => {
    await selectMessageAction(device, getBubble(device, '50% deposit'), 'reply');

    await sendText(device, 'Paid');

    await expect(getBubble(device, 'Message 200')).toBeInViewport();
    await expect(getBubble(device, /^星期六/)).not.toBeInViewport();
  });

  test('scrolls into view from its quote', async () => {
    await getBubble(device, 'Paid').getByRole('button').click();

    await expect(getBubble(device, /^星期六/)).toBeInViewport();
  });

  test('is not found after its deletion', async () => {
    await selectMessageAction(device, getBubble(device, /^星期六/), 'deleteForMe');
    await device.getButton('Back').click();

    await searchChats('deposit');

    await expect(device.getButton(/deposit/)).toHaveText([/RM 50 deposit/]);
  });
});
