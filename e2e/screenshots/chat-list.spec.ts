import { HOUR_MS } from '@domain/time';

import { createConversation, createPublishedProvider, createUser } from '../../dev/seed/factories';
import { getChatRow, openChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';
import { suspendSearches } from './search-fault';
import { stallRequests } from './stall-requests';

const LONGEST_NAME = 'Tengku Nur Aisyah Humaira binti Abdullah';
const LONG_PRESS = { delay: 700 };

/** Far from the seeded providers, so that the Directory's screenshots do not show these. */
const IPOH = { lat: 4.6, lng: 101.08, areaLabel: 'Ipoh' };

const CHATS = [
  { name: 'Dewi Putri', role: 'customer', body: 'My kitchen sink is blocked', unreadCount: 1 },
  { name: 'Wei Ling', role: 'friend', body: '星期六可以吗？', unreadCount: 1 },
  {
    name: LONGEST_NAME,
    role: 'customer',
    body: 'Good morning. We moved in last week, and water drips from under the bathroom sink whenever the washing machine runs.',
  },
  { name: 'Jaspreet Singh', role: 'friend', body: 'See you at dinner!' },
  { name: 'Lim', role: 'provider', body: 'The 15 mm valves are in stock' },
];

const REPLIES = [
  'On my way. I’ll be there in 20 minutes.',
  'Thanks for your message. The call-out fee is RM 50, which I deduct from the price if you go ahead with the repair.',
  'Could you send a photo of the problem?',
];

test('chat filters, actions, search and quick replies', async ({ backend, signInAs }) => {
  const owner = await createUser(backend, { displayName: 'Hafiz' });
  await createPublishedProvider(backend, owner, IPOH);
  for (const [index, { name, role, body, unreadCount }] of CHATS.entries()) {
    const sender = await createUser(backend, { displayName: name });
    if (role === 'provider') await createPublishedProvider(backend, sender, IPOH);
    await createConversation(backend, {
      ...(role === 'provider' ? { user: owner, peer: sender } : { user: sender, peer: owner }),
      isEnquiry: role !== 'friend',
      messages: [{ sender, body, createdAtMs: Date.now() - (1 + 9 * index) * HOUR_MS }],
      unreadCount,
    });
  }
  const device = await signInAs(owner);
  const { page, t, getButton } = device;
  const selectFilter = (name: string) => page.getByRole('radio', { name }).click();

  await getChatRow(device, 'Jaspreet Singh').click(LONG_PRESS);
  await captureScreen(device, 'chat-list-menu');
  await getButton(t('chatList.pin')).click();
  await getChatRow(device, 'Wei Ling').click(LONG_PRESS);
  await page.getByText(t('chatList.mute'), { exact: true }).click();
  await expect(page.getByRole('img', { name: t('chatList.muted') })).toBeVisible();
  await captureScreen(device, 'chat-list-all');

  const searchField = page.getByRole('searchbox', { name: t('chatList.searchPlaceholder') });
  const { failSearches, restoreSearches } = await suspendSearches(page);
  await searchField.fill('sin');
  await captureScreen(device, 'chat-list-search-loading');
  await failSearches();
  await expect(page.getByText(t('chatList.searchFailedTitle'))).toBeVisible();
  await captureScreen(device, 'chat-list-search-error');
  await restoreSearches();
  await getButton(t('common.tryAgain')).click();

  for (const [name, query, expectedText] of [
    ['search', 'sin', 'bathroom sink'],
    ['search-chinese', '星期', t('chat.messages')],
    ['search-empty', 'xyz', t('chatList.noResultsTitle')],
  ]) {
    await searchField.fill(query);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(device, `chat-list-${name}`);
  }
  await searchField.clear();

  await selectFilter(t('chatList.providersFilter'));
  await openChat(device, 'Lim Plumbing');
  await getButton(t('safety.chatMenu')).click();
  await captureScreen(device, 'chat-list-conversation-menu');
  await getButton(t('chatList.deleteChat')).click();
  await captureScreen(device, 'chat-list-delete');
  await getButton(t('chatList.deleteChat')).click();
  await expect(getButton(t('chatList.showAll'))).toBeVisible();
  await captureScreen(device, 'chat-list-filter-empty');

  await device.openTab(t('common.settingsTab'));
  await getButton(t('quickReplies.title')).click();
  await expect(page.getByText(t('quickReplies.emptyTitle'))).toBeVisible();
  await captureScreen(device, 'quick-replies-empty');
  const textField = page.getByRole('textbox', { name: t('quickReplies.textLabel') });
  for (const text of REPLIES) {
    await getButton(t('quickReplies.add')).click();
    await textField.fill(text);
    await getButton(t('profile.save')).click();
    await expect(getButton(text)).toBeVisible();
  }
  await captureScreen(device, 'quick-replies-list');

  await getButton(REPLIES[1]).click();
  await captureScreen(device, 'quick-replies-editor');
  const commitRequests = await stallRequests(device, /documents:commit/);
  await getButton(t('quickReplies.delete')).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('quickReplies.delete') })
    .click();
  await captureScreen(device, 'quick-replies-deleting');
  commitRequests.abortRequests();
  const errorMessage = page.getByText(t('errors.unavailable'));
  await errorMessage.waitFor();
  await errorMessage.waitFor({ state: 'hidden' });

  await device.setOnline(false);
  await getButton(t('profile.save')).click();
  await expect(errorMessage).toBeVisible();
  await captureScreen(device, 'quick-replies-save-failed');

  await page.goto('/');
  await openChat(device, 'Dewi Putri');
  await getButton(t('quickReplies.title')).click();
  await captureScreen(device, 'quick-replies-picker');
});
