import { MINUTE_MS } from '@domain/time';
import { createBodies } from '@tests/support/thread';

import { createConversation, createUser } from '../dev/seed/factories';
import { getBubble, getChatRow, getStatusIcon, openChat, sendText } from './support/chat';
import { expect, test } from './support/fixtures';
import { listTextsTopToBottom } from './support/lists';

async function startChatByNumber(device, { phone, account }) {
  await device.getButton('Start chat').click();
  await device.page.getByRole('searchbox').fill(phone.replace('+6', ''));
  await openChat(device, account.displayName);
}

test('a message arrives within 3 seconds, and is "read" once the thread opens', async ({
  backend,
  signInAs,
}) => {
  const sender = await signInAs('Aisyah');
  const recipient = await signInAs('Wei Ling');
  // The 3 seconds must not include the emulator's start of an openConversation process.
  await createConversation(backend, { user: sender.user, peer: recipient.user });
  await startChatByNumber(sender, recipient.user);

  await sendText(sender, 'Hi');

  await expect(getChatRow(recipient, 'Aisyah')).toContainText('Hi', { timeout: 3_000 });
  await expect(getStatusIcon(sender, 'Hi', 'delivered')).toBeVisible();
  await openChat(recipient, 'Aisyah');
  await expect(getBubble(recipient, 'Hi')).toBeVisible();
  await expect(getStatusIcon(sender, 'Hi', 'read')).toBeVisible();
});

test('a message typed offline is sent without user action', async ({ backend, signInAs }) => {
  const device = await signInAs('Aisyah');
  await startChatByNumber(device, await createUser(backend, { displayName: 'Wei Ling' }));
  await device.setOnline(false);
  await sendText(device, 'Hi');
  await expect(getStatusIcon(device, 'Hi', 'sending')).toBeVisible();

  await device.setOnline(true);

  await expect(getStatusIcon(device, 'Hi', 'sent')).toBeVisible();
});

test('messages queued before an offline restart arrive once and in order', async ({ signInAs }) => {
  const sender = await signInAs('Aisyah');
  const recipient = await signInAs('Wei Ling');
  await startChatByNumber(sender, recipient.user);
  await sender.setOnline(false);
  for (const body of ['One', 'Two', 'Three']) await sendText(sender, body);
  await expect(getBubble(sender, 'Three')).toBeVisible();

  await sender.page.reload();
  await expect(getStatusIcon(sender, 'Three', 'sending')).toBeVisible();
  await sender.setOnline(true);

  await expect(getChatRow(recipient, 'Aisyah')).toContainText('Three');
  await openChat(recipient, 'Aisyah');
  await expect
    .poll(() => listTextsTopToBottom(recipient.page.getByRole('article')))
    .toEqual(['One', 'Two', 'Three'].map((body) => expect.stringContaining(body)));
});

test.describe('a long thread', () => {
  async function openLongThread(backend, signInAs, messageCount) {
    const user = await createUser(backend, { displayName: 'Aisyah' });
    const peer = await createUser(backend, { displayName: 'Wei Ling' });
    const messages = createBodies(messageCount).map((body, index) => ({
      sender: peer,
      body: `${body}.`,
      createdAtMs: Date.parse('2026-03-02T09:00:00+08:00') + index * MINUTE_MS,
    }));
    await createConversation(backend, { user, peer, messages });
    const device = await signInAs(user);
    await openChat(device, 'Wei Ling');
    await expect(getBubble(device, `Message ${messageCount}.`)).toBeInViewport();
    await getBubble(device, `Message ${messageCount}.`).hover();
    return device;
  }

  /** The list itself moves when the offline banner above it closes. */
  function measureOffsetInList(device, text) {
    return getBubble(device, text).evaluate(
      (bubble) =>
        bubble.getBoundingClientRect().y - bubble.closest('[role="log"]').getBoundingClientRect().y,
    );
  }

  test('loads an older page without moving the visible messages', async ({ backend, signInAs }) => {
    // Opening the thread loads one or two pages, so a third is always left to load.
    const device = await openLongThread(backend, signInAs, 125);
    const loadButton = device.getButton('Load earlier messages');
    await device.setOnline(false);
    await expect(async () => {
      await device.page.mouse.wheel(0, -3_000);
      await expect(loadButton).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    const [firstBubbleText] = await listTextsTopToBottom(device.page.getByRole('article'));
    const firstNumber = Number(firstBubbleText.match(/Message (\d+)\./)[1]);
    const getOffset = () => measureOffsetInList(device, `Message ${firstNumber}.`);
    const offsetBefore = await getOffset();

    await device.setOnline(true);

    await expect(getBubble(device, `Message ${firstNumber - 1}.`)).toBeInViewport();
    await expect.poll(getOffset).toBeCloseTo(offsetBefore, -1);
  });

  test('jumps to the latest message', async ({ backend, signInAs }) => {
    const device = await openLongThread(backend, signInAs, 70);
    await device.page.mouse.wheel(0, -900);

    await device.getButton('Jump to latest').click();

    await expect(getBubble(device, 'Message 70.')).toBeInViewport();
  });
});
