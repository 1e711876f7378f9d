import { createRandomCenter, offsetNorth } from '@tests/support/listings';

import { createProviderDraft, createPublishedProvider, createUser } from '../dev/seed/factories';
import {
  getPickerField,
  getRelativeDate,
  getTextField,
  openMyBusiness,
  selectOption,
} from './support/business';
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';

test('Publish names the missing location and keeps the status "draft"', async ({
  backend,
  signInAs,
}) => {
  const owner = await signInAs('Hafiz');
  await createProviderDraft(backend, owner.user, { lat: null, lng: null, areaLabel: '' });
  await openMyBusiness(owner);

  await owner.getButton('Publish').click();

  await expect(owner.page.getByText('Add your location before you publish.')).toBeVisible();
  const workingCopy = await backend.firestore.doc(`providers/${owner.user.userId}`).get();
  expect(workingCopy.get('status')).toBe('draft');
});

test.describe('a plumber who publishes 2 km away', () => {
  let seeker: SignedInDevice;

  shareDevices(async ({ devicePool }) => {
    const center = createRandomCenter();
    const location = offsetNorth(center, 2);
    const owner = await devicePool.signInAs('Hafiz', { settings: { location } });
    await openMyBusiness(owner);
    await getTextField(owner, 'Business name').fill('Hafiz Plumbing');
    await getPickerField(owner, 'Category').click();
    await selectOption(owner, 'Home services');
    await selectOption(owner, 'Plumbing');
    await getPickerField(owner, 'Location').click();
    await getTextField(owner, 'Area name').fill('SS 2');
    await owner.getButton('Use this location').click();
    await getTextField(owner, 'Description').fill('Leaks, blocked drains and water heaters.');
    await owner.getButton('Publish').click();
    await owner.getButton('View profile').waitFor();
    seeker = await devicePool.signInAs('Aisyah', { settings: { location: center } });
    await seeker.openTab('Directory');
  });

  test('is found under Plumbing within 5 km', async () => {
    await seeker.getButton('Filters').click();
    await seeker.getButton('All categories').click();
    await selectOption(seeker, 'Home services');
    await selectOption(seeker, 'Plumbing');
    await selectOption(seeker, '5 km');

    await seeker.getButton('Apply').click();

    await expect(seeker.getButton(/Hafiz Plumbing/)).toContainText('2.0 km');
  });

  test('is not found within 1 km', async () => {
    await seeker.getButton('Filters').click();
    await selectOption(seeker, '1 km');

    await seeker.getButton('Apply').click();

    await expect(
      seeker.page.getByText('No providers match — widen the radius or clear filters'),
    ).toBeVisible();
  });
});

test.describe('a promotion that ended yesterday', () => {
  let seeker: SignedInDevice;

  shareDevices(async ({ backend, devicePool }) => {
    const location = createRandomCenter();
    for (const [displayName, title, endDayOffset] of [
      ['Hafiz', '15% off repairs', -1],
      ['Roslan', 'Free inspection', 1],
    ] as const) {
      await createPublishedProvider(backend, await createUser(backend, { displayName }), {
        ...location,
        promotions: [
          {
            title,
            detail: '',
            startsOn: getRelativeDate(-7),
            endsOn: getRelativeDate(endDayOffset),
          },
        ],
      });
    }
    seeker = await devicePool.signInAs('Aisyah', { settings: { location } });
  });

  test('has no badge in the list', async () => {
    await seeker.openTab('Directory');

    await expect(seeker.getButton(/Roslan Plumbing/)).toContainText('Free inspection');
    await expect(seeker.getButton(/Hafiz Plumbing/)).not.toContainText('15% off repairs');
  });

  test('is not on the profile', async () => {
    await seeker.getButton(/Hafiz Plumbing/).click();

    await expect(seeker.page.getByRole('heading', { name: 'Hafiz Plumbing' })).toBeVisible();
    await expect(seeker.page.getByText('15% off repairs')).toHaveCount(0);
  });
});
