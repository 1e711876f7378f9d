import { fireEvent, screen } from '@testing-library/react-native';
import { createContactsFixture } from '@tests/support/contacts-fixture';
import { createFakeClient } from '@tests/support/fake-client';
import { createFakeServer } from '@tests/support/fake-server';
import { pressControl } from '@tests/support/press-control';
import { layOutLists, renderApp } from '@tests/support/render-app';
import { Linking, Share } from 'react-native';

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Name or phone number'), query);
}

afterEach(() => jest.restoreAllMocks());

test('a chat with a contact starts offline, under the address-book name', async () => {
  const { client } = await createContactsFixture();
  client.device.connectivity.setOnline(false);
  await renderApp(client, '/new-chat');
  await layOutLists();

  await pressControl(/Rohana/);

  expect(await screen.findByRole('heading', { name: 'Mak' })).toBeOnTheScreen();
});

test('Invite shares a message with the download link', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { client } = await createContactsFixture();
  await renderApp(client, '/contacts');
  await layOutLists();

  await pressControl('Invite Farah Aziz');

  expect(shareSpy.mock.lastCall[0].message).toContain(client.device.links.downloadUrl);
});

test('the denied state opens the system settings', async () => {
  const settingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { client } = await createContactsFixture(({ addressBook }) => {
    addressBook.permission = 'denied';
  });
  await renderApp(client, '/contacts');

  await pressControl('Open Settings');

  expect(settingsSpy).toHaveBeenCalled();
});

test('"Choose more" adds the selected contacts', async () => {
  const { client, addressBook, listNames } = await createContactsFixture((device) => {
    device.addressBook.permission = 'limited';
    device.addressBook.entries = [];
  });
  addressBook.presentAccessPicker = async () => addressBook.addEntry('Jason', '016-234 5678');
  await renderApp(client, '/contacts');

  await pressControl('Choose more');

  expect(listNames().invitees).toEqual(['Jason']);
});

test('a number search finds a member who is not in the address book', async () => {
  const { client, server } = await createContactsFixture();
  await renderApp(client, '/contacts');

  enterQuery(server.createUser('Hafiz').account.phone);

  expect(await screen.findByText('Hafiz')).toBeOnTheScreen();
});

test('a number search does not show a blocked member', async () => {
  const { client, member } = await createContactsFixture();
  await client.session.blocks.blockUser({ id: member.userId, displayName: 'Rohana' });
  await renderApp(client, '/contacts');

  enterQuery(member.account.phone);

  expect(await screen.findByText('You blocked this number')).toBeOnTheScreen();
});

test.each([
  ['Find my contacts', 1],
  ['Not now', 0],
])('"%s" after Profile setup sends %i requests', async (label, expectedCount) => {
  const server = createFakeServer();
  const client = await createFakeClient(server, null);
  client.device.addressBook.addEntry('Farah Aziz', '019-876 5432');
  await client.signIn(server.createUser(null));
  await renderApp(client);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Aisyah');
  await pressControl('Continue');

  await pressControl(label);

  expect(client.connection.listRequests('matchContacts')).toHaveLength(expectedCount);
});
