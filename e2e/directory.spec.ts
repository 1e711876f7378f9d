import { createRandomCenter, offsetNorth } from '@tests/support/listings';

import { createPublishedProvider, createUser } from '../dev/seed/factories';
import { getBubble, getChatRow, sendText } from './support/chat';
import { expect, test } from './support/fixtures';
import { listTextsTopToBottom } from './support/lists';

test('lists providers nearest first', async ({ backend, signInAs }) => {
  const location = createRandomCenter();
  for (const [displayName, distanceKm] of [
    ['Roslan', 3.2],
    ['Hafiz', 0.8],
    ['Bambang', 7],
  ]) {
    await createPublishedProvider(
      backend,
      await createUser(backend, { displayName }),
      offsetNorth(location, distanceKm),
    );
  }
  const device = await signInAs('Aisyah', { settings: { location } });

  await device.openTab('Directory');

  await expect
    .poll(() => listTextsTopToBottom(device.getButton(/Plumbing/)))
    .toEqual([
      expect.stringMatching(/Hafiz Plumbing0\.8 km/),
      expect.stringMatching(/Roslan Plumbing3\.2 km/),
    ]);
});

test('Chat opens a conversation with the provider, and a repeat tap reopens it', async ({
  backend,
  signInAs,
}) => {
  const location = createRandomCenter();
  const provider = await signInAs('Hafiz');
  await createPublishedProvider(backend, provider.user, location);
  const seeker = await signInAs('Aisyah', { settings: { location } });
  await seeker.openTab('Directory');
  await seeker.getButton(/Hafiz Plumbing/).click();

  await seeker.getButton('Chat').click();
  await sendText(seeker, 'Burst pipe');
  await expect(getChatRow(provider, 'Aisyah')).toContainText(/Enquiry.*Burst pipe/);
  await seeker.getButton('Back').click();
  await seeker.getButton('Chat').click();

  await expect(getBubble(seeker, 'Burst pipe')).toBeVisible();
});
