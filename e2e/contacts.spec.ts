import { createRandomPhone, createUser } from '../dev/seed/factories';
import { getStatusIcon, sendText } from './support/chat';
import { expect, test } from './support/fixtures';
import { enterCode, requestCode } from './support/sign-in';

test('after a denial during setup, Contacts shows the explainer, Settings and number search', async ({
  backend,
  openDevice,
}) => {
  const member = await createUser(backend, { displayName: 'Wei Ling' });
  const device = await openDevice({ settings: { contacts: 'undetermined' } });
  const { page, getButton } = device;
  await enterCode(device, await requestCode(device, createRandomPhone()));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Aisyah');
  await getButton('Continue').click();

  page.once('dialog', (systemPrompt) => systemPrompt.dismiss());
  await getButton('Find my contacts').click();
  await device.openTab('Contacts');

  await expect(page.getByRole('heading', { name: 'Dekat can’t see your contacts' })).toBeVisible();
  await expect(getButton('Open Settings')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Name or phone number' }).fill(member.phone);
  await expect(getButton(/^Wei Ling/)).toBeVisible();
});

test('a chat with a contact starts offline, and its message is sent later', async ({
  backend,
  signInAs,
}) => {
  const member = await createUser(backend, { displayName: 'Rohana' });
  const addressBook = { Mak: `03-7956 1234 / ${member.phone.replace('+6', '')}` };
  const device = await signInAs('Aisyah', { settings: { addressBook } });
  await device.openTab('Contacts');
  await device.getButton('Find my contacts').click();
  await expect(device.getButton('Mak Rohana')).toBeVisible();
  await device.setOnline(false);
  await device.page.reload();

  await device.getButton('Mak Rohana').click();
  await sendText(device, 'On my way');
  await device.setOnline(true);

  await expect(getStatusIcon(device, 'On my way', 'sent')).toBeVisible();
});
