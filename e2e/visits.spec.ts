import { HOUR_MS } from '@domain/time';
import { createRandomCenter } from '@tests/support/listings';
import { FieldValue } from 'firebase-admin/firestore';

import { createPublishedProvider } from '../dev/seed/factories';
import { createTimeWindow } from '../dev/seed/visit-factories';
import { getPickerField, getTextField } from './support/business';
import { getBubble, getChatRow, openChat } from './support/chat';
import { expect, test } from './support/fixtures';

test('a visit goes from request through a new time and confirmation to a rating', async ({
  backend,
  signInAs,
}) => {
  const center = createRandomCenter();
  const provider = await signInAs('Hafiz');
  await createPublishedProvider(backend, provider.user, center);
  const customer = await signInAs('Aisyah', { settings: { location: center } });
  const customerCard = getBubble(customer, 'Fix the sink');
  const providerCard = getBubble(provider, 'Fix the sink');
  const directoryRow = customer.getButton(/Hafiz Plumbing.* km/);

  await test.step('the customer requests a visit in a new enquiry', async () => {
    await customer.openTab('Directory');
    await expect(directoryRow).toContainText('New');
    await directoryRow.click();
    await customer.getButton('Chat').click();
    await customer.getButton('Attach').click();
    await customer.getButton('Request a visit').click();
    await getTextField(customer, 'Job').fill('Fix the sink');
    await getTextField(customer, 'Address').fill('B-12-3, Jalan SS 2/24');
    await customer.getButton('Send request').click();
    await expect(customerCard).toContainText('Awaiting reply');
  });

  await test.step('the provider proposes another time with a price', async () => {
    await expect(getChatRow(provider, 'Aisyah')).toContainText('Visit requested');
    await openChat(provider, 'Aisyah');
    await provider.getButton('Change time or decline').click();
    await provider.getButton('Propose another time').click();
    await getPickerField(provider, 'From').click();
    await provider.page.getByLabel('From', { exact: true }).fill('09:30');
    await getTextField(provider, 'Price (optional)').fill('RM 80');
    await provider.getButton('Send new time').click();
    await provider.getButton('Chat').click();
    await expect(customerCard).toContainText(/9:30.*RM 80/);
  });

  await test.step('the customer confirms', async () => {
    await customer.getButton('Confirm').click();
    await expect(customerCard).toContainText('Confirmed');
    await expect(providerCard).toContainText('Confirmed');
  });

  await test.step('the customer rates the visit after its start', async () => {
    await expect(customer.getButton('Rate this visit')).toBeHidden();
    const visits = backend.firestore.collection('visits');
    const [visit] = (await visits.where('providerId', '==', provider.user.userId).get()).docs;
    await visit.ref.update({
      timeWindow: createTimeWindow(Date.now() - HOUR_MS),
      updatedAt: FieldValue.serverTimestamp(),
    });
    await customer.getButton('Rate this visit').click();
    await customer.page.getByRole('radio', { name: '4 stars' }).click();
    await getTextField(customer, 'Comment (optional)').fill('Neat work');
    await customer.getButton('Post review').click();
    await expect(customerCard).toBeVisible();
  });

  await test.step('the profile and the directory show the rating', async () => {
    await customer.getButton('Back').click();
    await expect(customer.page.getByText('Neat work')).toBeVisible();
    await customer.getButton('Back').click();
    await expect(directoryRow).toContainText('4.0 (1)');
  });
});
