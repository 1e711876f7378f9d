import { createContactsFixture } from '@tests/support/contacts-fixture';

test('separates members from invitees', async () => {
  const { listNames } = await createContactsFixture();

  expect(listNames()).toEqual({ members: ['Mak'], invitees: ['Farah Aziz'] });
});

test('does not offer to invite a member at their second number', async () => {
  const { listNames } = await createContactsFixture(({ addressBook }) =>
    addressBook.entries[0].phoneFields.push('03-7956 1234'),
  );

  expect(listNames().invitees).toEqual(['Farah Aziz']);
});

test('lists an invitee with two numbers once', async () => {
  const { listNames } = await createContactsFixture(({ addressBook }) =>
    addressBook.addEntry('Jason', '016-234 5678', '017-234 5678'),
  );

  expect(listNames().invitees).toEqual(['Farah Aziz', 'Jason']);
});

test.each(['aziz far', 'ＦＡＲＡＨ', 'fárah', '019-876', '+60 19', '5432'])(
  'finds a contact with the query "%s"',
  async (query) => {
    const { listNames } = await createContactsFixture();

    expect(listNames(query)).toEqual({ members: [], invitees: ['Farah Aziz'] });
  },
);

test('finds a member by display name', async () => {
  const { listNames } = await createContactsFixture();

  expect(listNames('roha')).toEqual({ members: ['Mak'], invitees: [] });
});

test('hides a blocked member from both sections', async () => {
  const { client, member, listNames } = await createContactsFixture();

  await client.session.blocks.blockUser({ id: member.userId, displayName: 'Rohana' });

  expect(listNames()).toEqual({ members: [], invitees: ['Farah Aziz'] });
});

test('isContact is true for a user in the address book', async () => {
  const { client, member } = await createContactsFixture();

  expect(client.session.contacts.isContact(member.userId)).toBe(true);
});

test('isContact is false for any other user', async () => {
  const { client, server } = await createContactsFixture();

  expect(client.session.contacts.isContact(server.createUser('Hafiz').userId)).toBe(false);
});
