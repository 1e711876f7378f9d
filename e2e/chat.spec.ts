import { getBubble, getChatRow, getStatusIcon, openChat, sendText } from './support/chat';
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';
import { listTextsTopToBottom } from './support/lists';
import { getLongThreadUser } from './support/long-threads';

test.describe('between two users', () => {
  let sender: SignedInDevice;
  let recipient: SignedInDevice;

  shareDevices(async ({ devicePool }) => {
    sender = await devicePool.signInAs('Aisyah');
    recipient = await devicePool.signInAs('Wei Ling');
    await sender.getButton('Start chat').click();
    await sender.page.getByRole('searchbox').fill(recipient.user.phone.replace('+6', ''));
    await openChat(sender, 'Wei Ling');
  });

  test('messages queued before an offline restart arrive once and in order', async () => {
    await sender.setOnline(false);
    for (const body of ['One', 'Two', 'Three']) await sendText(sender, body);
    await getBubble(sender, 'Three').waitFor();

    await sender.page.reload();
    await getStatusIcon(sender, 'Three', 'sending').waitFor();
    await sender.setOnline(true);

    await expect(getChatRow(recipient, 'Aisyah')).toContainText('Three');
    await openChat(recipient, 'Aisyah');
    await expect
      .poll(() => listTextsTopToBottom(recipient.page.getByRole('article')))
      .toEqual(['One', 'Two', 'Three'].map((body) => expect.stringContaining(body)));
  });

  test('a message arrives within 3 seconds', async () => {
    await recipient.getButton('Back').click();

    await sendText(sender, 'Hi');

    await expect(getChatRow(recipient, 'Aisyah')).toContainText('Hi', { timeout: 3_000 });
  });

  test('a delivered message becomes "read" when the recipient opens the thread', async () => {
    await getStatusIcon(sender, 'Hi', 'delivered').waitFor();

    await openChat(recipient, 'Aisyah');

    await expect(getBubble(recipient, 'Hi')).toBeVisible();
    await expect(getStatusIcon(sender, 'Hi', 'read')).toBeVisible();
  });

  test('a message typed offline is sent without user action', async () => {
    await recipient.closeApp();
    await sender.setOnline(false);
    await sendText(sender, 'On my way');
    await getStatusIcon(sender, 'On my way', 'sending').waitFor();

    await sender.setOnline(true);

    await expect(getStatusIcon(sender, 'On my way', 'sent')).toBeVisible();
  });
});

test.describe('a long thread', () => {
  let device: SignedInDevice;

  shareDevices(async ({ backend, devicePool }) => {
    device = await devicePool.signInAs(await getLongThreadUser(backend, 'paging'));
    await openChat(device, 'Wei Ling');
    await expect(getBubble(device, 'Message 125.')).toBeInViewport();
    await getBubble(device, 'Message 125.').hover();
  });

  /** The list itself moves when the offline banner above it closes. */
  function measureOffsetInList(text) {
    return getBubble(device, text).evaluate(
      (bubble) =>
        bubble.getBoundingClientRect().y - bubble.closest('[role="log"]').getBoundingClientRect().y,
    );
  }

  test('has no "Jump to latest" button at its end', async () => {
    await expect(device.getButton('Jump to latest')).toBeHidden();
  });

  test('loads an older page without moving the visible messages', async () => {
    const loadButton = device.getButton('Load earlier messages');
    await device.setOnline(false);
    await expect(async () => {
      await device.page.mouse.wheel(0, -3_000);
      await expect(loadButton).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass();
    const [firstBubbleText] = await listTextsTopToBottom(device.page.getByRole('article'));
    const firstNumber = Number(firstBubbleText.match(/Message (\d+)\./)[1]);
    const getOffset = () => measureOffsetInList(`Message ${firstNumber}.`);
    const offsetBefore = await getOffset();

    await device.setOnline(true);

    await expect(getBubble(device, `Message ${firstNumber - 1}.`)).toBeInViewport();
    await expect.poll(getOffset).toBeCloseTo(offsetBefore, -1);
  });

  test('jumps to the latest message', async () => {
    await device.getButton('Jump to latest').click();

    await expect(getBubble(device, 'Message 125.')).toBeInViewport();
  });

  test('shows a message that is sent while older ones are in view', async () => {
    await getBubble(device, 'Message 125.').hover();
    await expect(async () => {
      await device.page.mouse.wheel(0, -3_000);
      await expect(device.getButton('Jump to latest')).toBeVisible({ timeout: 500 });
    }).toPass();

    await sendText(device, 'Noted');

    await expect(getBubble(device, 'Noted')).toBeInViewport({ ratio: 1 });
  });
});
