import { randomInt } from 'node:crypto';

import { createRandomCenter, offsetNorth } from '@tests/support/listings';

import { createPublishedProvider, createUser } from '../dev/seed/factories';
import { getPlaceId } from '../functions/src/directory/place-keys';
import { selectOption } from './support/business';
import { getBubble, getChatRow, sendText } from './support/chat';
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';
import { listTextsTopToBottom } from './support/lists';
import { dragMap } from './support/map';

const PROVIDERS = [
  { name: 'Roslan Works', categoryId: 'plumbing', areaLabel: 'Sea Park', distanceKm: 3.9 },
  { name: 'Hafiz Works', categoryId: 'plumbing', areaLabel: 'Sea Park', distanceKm: 0.8 },
  { name: 'Kek Works', categoryId: 'cakes', areaLabel: 'Sea Park', distanceKm: 1 },
  { name: 'Bambang Works', categoryId: 'plumbing', areaLabel: 'SS 2', distanceKm: 9.5 },
];

async function publishProvider(backend, provider) {
  const owner = await createUser(backend, { displayName: 'Owner' });
  await createPublishedProvider(backend, owner, provider);
}

function expectRows(device, patterns: RegExp[]) {
  return expect
    .poll(() => listTextsTopToBottom(device.getButton(/Works/)))
    .toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

test.describe('near four providers', () => {
  let device: SignedInDevice;

  const getSearchField = () => device.page.getByRole('searchbox', { name: 'Search providers' });

  shareDevices(async ({ backend, devicePool }) => {
    const location = createRandomCenter();
    for (const { distanceKm, ...fields } of PROVIDERS) {
      await publishProvider(backend, { ...fields, ...offsetNorth(location, distanceKm) });
    }
    device = await devicePool.signInAs('Aisyah', { settings: { location } });
    await device.openTab('Directory');
  });

  test('the list shows the nearest first', async () => {
    await expectRows(device, [/Hafiz Works0\.8 km/, /Kek Works1\.0 km/, /Roslan Works3\.9 km/]);
  });

  test('words in another language narrow the list', async () => {
    await getSearchField().fill('Paip  BOCOR');

    await expectRows(device, [/Hafiz/, /Roslan/]);
  });

  test('clearing the words restores the list', async () => {
    await getSearchField().clear();

    await expectRows(device, [/Hafiz/, /Kek/, /Roslan/]);
  });

  test('a profile opens from a cluster, its pin and its card', async () => {
    await device.getButton('Show map').click();

    await device.getButton('2 providers').click();
    await device.getButton('Hafiz Works').click();
    await device.getButton(/Hafiz Works.*0\.8 km/).click();

    await expect(device.page.getByText('Home services › Plumbing')).toBeVisible();
  });

  test('"Search this area" finds providers around the moved map', async () => {
    // Reopening the map restores its initial camera.
    await device.getButton('Back').click();
    await device.getButton('Show list').click();
    await device.getButton('Show map').click();
    await device.getButton('Roslan Works').waitFor();

    await dragMap(device, 0, 250);
    await device.getButton('Search this area').click();

    await expect(device.getButton('Bambang Works')).toBeInViewport();
  });

  test('the filters select by location, sub-category and radius', async () => {
    await device.getButton('Show list').click();
    await device.getButton('Filters').click();
    await selectOption(device, /Near me/);
    await device.getButton('All categories').click();
    await selectOption(device, 'Home services');
    await selectOption(device, 'Plumbing');
    await selectOption(device, '10 km');

    await device.getButton('Apply').click();

    await expectRows(device, [/Hafiz/, /Roslan/, /Bambang/]);
  });

  test('the filters survive a restart', async () => {
    await device.page.reload();

    await expectRows(device, [/Hafiz/, /Roslan/, /Bambang/]);
  });
});

test('searches around a chosen place when location is denied', async ({ backend, signInAs }) => {
  // Tests share the database, so the area's name must be unique.
  const areaNumber = randomInt(1_000_000, 10_000_000);
  const provider = { ...createRandomCenter(), name: 'Hafiz Works', areaLabel: `SS ${areaNumber}` };
  await publishProvider(backend, provider);
  const placeRef = backend.firestore.doc(`places/${getPlaceId(provider)}`);
  await expect.poll(async () => (await placeRef.get()).exists).toBe(true);
  const device = await signInAs('Aisyah', { settings: { location: 'denied' } });
  await device.openTab('Directory');

  await device.getButton('Choose a place').click();
  await expect(device.getButton(/Near me/)).toBeDisabled();
  await device.page.getByPlaceholder('Search an area or address').fill(`ss${areaNumber}`);
  await device.getButton(new RegExp(`^${provider.areaLabel}`)).click();

  await expectRows(device, [/Hafiz Works< 0\.1 km/]);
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
