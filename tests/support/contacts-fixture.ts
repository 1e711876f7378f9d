import { when } from '@legendapp/state';

import { createFakeClient } from './fake-client';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { createFakeServer } from './fake-server';

/** A signed-in user whose address book has one member, saved as "Mak", and one non-member. */
export async function createContactsFixture(prepareDevice?: (device: FakeDevice) => void) {
  const server = createFakeServer();
  const user = server.createUser('Aisyah');
  const member = server.createUser('Rohana');
  const device = createFakeDevice();
  device.addressBook.addEntry('Mak', member.account.phone!);
  device.addressBook.addEntry('Farah Aziz', '019-876 5432');
  prepareDevice?.(device);
  const client = await createFakeClient(server, user, device);
  const waitForSync = () => when(() => !client.session.contacts.sync.state$.isLoading.get());
  await waitForSync();
  if (device.addressBook.permission !== 'undetermined') {
    await client.session.contacts.sync.enableSync();
    await waitForSync();
  }

  return {
    server,
    user,
    member,
    client,
    addressBook: device.addressBook,
    listMatchRequests: () => client.connection.listRequests('matchContacts'),
    async restartApp() {
      await client.restart();
      await waitForSync();
    },
    listNames(query = '') {
      const { members, invitees } = client.session.contacts.searchContacts(query);
      return {
        members: members.map(({ localName }) => localName),
        invitees: invitees.map(({ localName }) => localName),
      };
    },
  };
}
