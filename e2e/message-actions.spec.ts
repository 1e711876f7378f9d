import { createConversation } from '../dev/seed/factories';
import {
  getBubble,
  getChatRow,
  getComposer,
  getStatusIcon,
  openChat,
  sendText,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { getLongThreadUser } from './support/long-threads';
import { recordVoice, selectMessageAction, swipeToReply } from './support/message-actions';

test('voice, reply, edit and delete between two users', async ({ backend, signInAs }) => {
  const [sender, recipient] = await Promise.all([signInAs('Aisyah'), signInAs('Hafiz')]);
  const messages = [
    { sender: recipient.user, body: 'Which day suits you?', createdAtMs: Date.now() },
  ];
  await createConversation(backend, { user: sender.user, peer: recipient.user, messages });
  await openChat(sender, 'Hafiz');
  await openChat(recipient, 'Aisyah');

  await test.step('a swipe replies with a quote', async () => {
    await getBubble(sender, 'Which day').hover();
    await swipeToReply(sender, getBubble(sender, 'Which day'));
    await expect(sender.getButton('Cancel reply')).toBeVisible();
    await sendText(sender, 'Friday');
    await expect(getBubble(recipient, 'Friday')).toContainText('Which day suits you?');
  });

  await test.step('an edit made offline survives a restart', async () => {
    await expect(getStatusIcon(sender, 'Friday', 'read')).toBeVisible();
    await sender.setOnline(false);
    await selectMessageAction(sender, getBubble(sender, 'Friday'), 'edit');
    await getComposer(sender).fill('Saturday');
    await sender.getButton('Save edit').click();
    await expect(getStatusIcon(sender, 'Saturday', 'sending')).toBeVisible();
    await sender.page.reload();
    await sender.setOnline(true);
    await expect(getBubble(recipient, 'Saturday')).toContainText('Edited');
  });

  await test.step('a voice message seeks and plays to its end', async () => {
    await recordVoice(sender);
    await sender.getButton('Send').click();
    const slider = recipient.page.getByRole('slider');
    await slider.click();
    await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
    await recipient.getButton('Play voice message').click();
    await expect(slider).toHaveAttribute('aria-valuenow', '0');
  });

  await test.step('deleting for everyone clears the quote and the upload', async () => {
    await selectMessageAction(recipient, recipient.getButton('Play voice message'), 'reply');
    await sendText(recipient, 'Got it');
    await expect(getBubble(sender, 'Got it')).toContainText('Voice message');
    await selectMessageAction(sender, sender.getButton('Play voice message'), 'deleteForEveryone');
    await expect(getBubble(recipient, 'Got it')).toContainText('Message deleted');
    await expect(recipient.page.getByRole('slider')).toBeHidden();
    const uploads = backend.firestore
      .collection('attachments')
      .where('ownerId', '==', sender.user.userId);
    await expect.poll(async () => (await uploads.get()).docs[0].get('status')).toBe('removed');
  });

  await test.step('deleting for me clears only my thread and snippet', async () => {
    await selectMessageAction(recipient, getBubble(recipient, 'Got it'), 'deleteForMe');
    await expect(getBubble(recipient, 'Got it')).toBeHidden();
    await recipient.getButton('Back').click();
    await expect(getChatRow(recipient, 'Aisyah')).toContainText('Message deleted');
    await expect(getBubble(sender, 'Got it')).toBeVisible();
  });
});

test('search and a quote reach an old message until it is deleted', async ({
  backend,
  signInAs,
}) => {
  const device = await signInAs(await getLongThreadUser(backend, 'search'));
  await openChat(device, 'Wei Ling');
  await expect(getBubble(device, 'Message 200')).toBeVisible();
  await device.getButton('Back').click();

  await device.page.getByRole('searchbox', { name: 'Search chats' }).fill('星期 50%');
  await expect(device.getButton(/deposit/)).toHaveCount(1);
  await device.getButton(/50% deposit/).click();
  await expect(getBubble(device, '50% deposit')).toBeInViewport();

  await selectMessageAction(device, getBubble(device, '50% deposit'), 'reply');
  await sendText(device, 'Paid');
  await expect(getBubble(device, 'Message 200')).toBeInViewport();

  await getBubble(device, 'Paid').getByRole('button').click();
  await expect(getBubble(device, /^星期六/)).toBeInViewport();

  await selectMessageAction(device, getBubble(device, /^星期六/), 'deleteForMe');
  await device.getButton('Back').click();
  await device.page.getByRole('searchbox', { name: 'Search chats' }).fill('deposit');
  await expect(device.getButton(/deposit/)).toHaveText([/RM 50 deposit/]);
});
