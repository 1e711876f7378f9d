import { createConversation, createUser } from '../dev/seed/factories';
import { getBubble, getChatRow, getStatusIcon, openChat, sendText } from './support/chat';
import { expect, test } from './support/fixtures';
import { listTextsTopToBottom } from './support/lists';
import { getLongThreadUser } from './support/long-threads';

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
  // A new thread would need openConversation, which the emulator queues behind other tests' work.
  const messages = [{ sender: recipient.user, body: 'Good morning', createdAtMs: Date.now() }];
  await createConversation(backend, { user: sender.user, peer: recipient.user, messages });
  await expect(getChatRow(recipient, 'Aisyah')).toContainText('Good morning');
  await openChat(sender, 'Wei Ling');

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
  async function openLongThread(device, messageCount) {
    await openChat(device, 'Wei Ling');
    await expect(getBubble(device, `Message ${messageCount}.`)).toBeInViewport();
    await getBubble(device, `Message ${messageCount}.`).hover();
  }

  /** The list itself moves when the offline banner above it closes. */
  function measureOffsetInList(device, text) {
    return getBubble(device, text).evaluate(
      (bubble) =>
        bubble.getBoundingClientRect().y - bubble.closest('[role="log"]').getBoundingClientRect().y,
    );
  }

  test('loads an older page without moving the visible messages', async ({ backend, signInAs }) => {
    const device = await signInAs(await getLongThreadUser(backend, 'paging'));
    await openLongThread(device, 125);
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
    const device = await signInAs(await getLongThreadUser(backend, 'scrolling'));
    await openLongThread(device, 70);
    await expect(getBubble(device, 'Message 69.')).toBeInViewport();
    await expect(device.getButton('Jump to latest')).toBeHidden();
    await device.page.mouse.wheel(0, -900);

    await device.getButton('Jump to latest').click();

    await expect(getBubble(device, 'Message 70.')).toBeInViewport();
  });
});
