import type { ProviderListing } from '@domain/directory';
import { screen } from '@testing-library/react-native';
import { createBusinessFixture } from '@tests/support/business-fixture';
import { createListing, offsetNorth } from '@tests/support/listings';
import { pressControl } from '@tests/support/press-control';
import { createPromotion } from '@tests/support/provider-drafts';
import { renderApp } from '@tests/support/render-app';
import { Linking, Platform, Share } from 'react-native';

import { PETALING_JAYA } from '../../../dev/seed/locations';

async function openProfile(fields: Partial<ProviderListing> = {}) {
  const fixture = await createBusinessFixture();
  const listing = createListing(fields);
  fixture.server.business.listings.setDocument(listing.id, listing);
  await renderApp(fixture.client, `/provider/${listing.id}`);
  await screen.findByText(listing.name);
  return fixture;
}

test.each([
  [4.9, 'Serves your location'],
  [5.1, 'Doesn’t serve your location'],
])('at %f km from a provider with a 5 km radius, shows "%s"', async (distanceKm, expectedText) => {
  await openProfile({ ...offsetNorth(PETALING_JAYA, distanceKm), radiusKm: 5 });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows only active promotions', async () => {
  await openProfile({
    promotions: [
      createPromotion({ id: 'a', title: 'Ended offer', endsOn: '2020-01-31' }),
      createPromotion({ id: 'b', title: 'Current offer' }),
    ],
  });

  expect(screen.getByText(/offer/)).toHaveTextContent('Current offer');
});

test('saves the provider', async () => {
  const { server, user } = await openProfile();

  await pressControl('Save');

  expect(server.business.savedIds.getDocument(user.userId)).toEqual(['provider-1']);
});

test('removes a saved provider on a second press', async () => {
  const { server, user } = await openProfile();
  await pressControl('Save');

  await pressControl('Remove from Saved');

  expect(server.business.savedIds.getDocument(user.userId)).toEqual([]);
});

test('shares the name with a link to the profile', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openProfile();

  await pressControl('Share');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Hafiz Plumbing .*provider\/provider-1$/),
  });
});

test("opens directions in the platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openProfile({ lat: 3.12, lng: 101.62 });

  await pressControl('Directions');

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=3.12,101.62',
      android: 'geo:3.12,101.62?q=3.12,101.62',
    }),
  );
});

test('offers no directions to an approximate location', async () => {
  await openProfile({ isLocationApproximate: true });

  expect(screen.queryByText('Directions')).toBeNull();
});

test('offers the owner Edit profile instead of Chat', async () => {
  const { client, server, user } = await createBusinessFixture('published');
  server.business.listings.setDocument(user.userId, createListing({ id: user.userId }));

  await renderApp(client, `/provider/${user.userId}`);

  expect(await screen.findByText('Edit profile')).toBeOnTheScreen();
  expect(screen.queryByText('Chat')).toBeNull();
});

test('links to the directory when the profile is not found', async () => {
  await renderApp((await createBusinessFixture()).client, '/provider/deleted-provider');
  await screen.findByText('This profile is no longer available');

  await pressControl('Browse the directory');

  expect(screen.getByRole('heading', { name: 'Directory' })).toBeOnTheScreen();
});
