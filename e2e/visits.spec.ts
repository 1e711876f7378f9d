import { HOUR_MS } from '@domain/time';
import { createRandomCenter } from '@tests/support/listings';
import { FieldValue } from 'firebase-admin/firestore';

import { createPublishedProvider } from '../dev/seed/factories';
import { createTimeWindow } from '../dev/seed/visit-factories';
import { getPickerField, getTextField } from './support/business';
import { getBubble, getChatRow, openChat } from './support/chat';
import type { SignedInDevice } from './support/device-pool';
import { expect, shareDevices, test } from './support/fixtures';

let provider: SignedInDevice;
let customer: SignedInDevice;

const getVisitCard = (device: SignedInDevice) => getBubble(device, 'Fix the sink');
const getDirectoryRow = () => customer.getButton(/Hafiz Plumbing.* km/);

shareDevices(async ({ backend, devicePool }) => {
  const location = createRandomCenter();
  provider = await devicePool.signInAs('Hafiz');
  await createPublishedProvider(backend, provider.user, location);
  customer = await devicePool.signInAs('Aisyah', { settings: { location } });
});

test('a provider without a rating is listed as "New"', async () => {
  await customer.openTab('Directory');

  await expect(getDirectoryRow()).toContainText('New');
});

test('a visit request in a new enquiry reaches the provider', async () => {
  await getDirectoryRow().click();
  await customer.getButton('Chat').click();
  await customer.getButton('Attach').click();
  await customer.getButton('Request a visit').click();
  await getTextField(customer, 'Job').fill('Fix the sink');
  await getTextField(customer, 'Address').fill('B-12-3, Jalan SS 2/24');

  await customer.getButton('Send request').click();

  await expect(getVisitCard(customer)).toContainText('Awaiting reply');
  await expect(getChatRow(provider, 'Aisyah')).toContainText('Visit requested');
});

test('the customer sees the time and the price that the provider proposes', async () => {
  await openChat(provider, 'Aisyah');
  await provider.getButton('Change time or decline').click();
  await provider.getButton('Propose another time').click();
  await getPickerField(provider, 'From').click();
  await provider.page.getByLabel('From', { exact: true }).fill('09:30');
  await getTextField(provider, 'Price (optional)').fill('RM 80');

  await provider.getButton('Send new time').click();

  await expect(getVisitCard(customer)).toContainText(/9:30.*RM 80/);
});

test('the customer’s confirmation shows in both threads', async () => {
  await provider.getButton('Chat').click();

  await customer.getButton('Confirm').click();

  await expect(getVisitCard(customer)).toContainText('Confirmed');
  await expect(getVisitCard(provider)).toContainText('Confirmed');
});

test('the visit can be rated only after its start', async ({ backend }) => {
  await expect(customer.getButton('Rate this visit')).toBeHidden();
  const visits = backend.firestore.collection('visits');
  const [visit] = (await visits.where('providerId', '==', provider.user.userId).get()).docs;

  await visit.ref.update({
    timeWindow: createTimeWindow(Date.now() - HOUR_MS),
    updatedAt: FieldValue.serverTimestamp(),
  });

  await expect(customer.getButton('Rate this visit')).toBeVisible();
});

test('a posted review shows on the profile', async () => {
  await customer.getButton('Rate this visit').click();
  await customer.page.getByRole('radio', { name: '4 stars' }).click();
  await getTextField(customer, 'Comment (optional)').fill('Neat work');

  await customer.getButton('Post review').click();
  await getVisitCard(customer).waitFor();
  await customer.getButton('Back').click();

  await expect(customer.page.getByText('Neat work')).toBeVisible();
});

test('the directory shows the new rating', async () => {
  await customer.getButton('Back').click();

  await expect(getDirectoryRow()).toContainText('4.0 (1)');
});
