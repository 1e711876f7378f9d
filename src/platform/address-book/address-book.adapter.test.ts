import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { addressBook } from './address-book.adapter';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', COMPANY: 'company', PHONES: 'phones' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function mockContacts(contacts: object[]) {
  jest
    .mocked(Contact.getAllDetails)
    .mockImplementation(async (_fields, { limit, offset }) =>
      contacts.slice(offset, offset + limit),
    );
}

test.each([
  ['granted', { status: 'granted' }],
  ['limited', { status: 'granted', accessPrivileges: 'limited' }],
  ['denied', { status: 'denied', accessPrivileges: 'none' }],
  ['undetermined', { status: 'undetermined', accessPrivileges: 'none' }],
])('reports the permission "%s"', async (expectedPermission, response) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(response);

  expect(await addressBook.getPermission()).toBe(expectedPermission);
});

test('resolves to the answer to the system prompt', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ status: 'denied' });

  expect(await addressBook.requestPermission()).toBe('denied');
});

test('omits a phone field without a number', async () => {
  mockContacts([{ id: '1', fullName: 'Mak', phones: [{ number: '012-3456789' }, {}] }]);

  expect(await addressBook.listEntries()).toEqual([
    { id: '1', name: 'Mak', phoneFields: ['012-3456789'] },
  ]);
});

test('names an entry after its company if it has no personal name', async () => {
  mockContacts([{ id: '1', fullName: null, company: 'Hafiz Plumbing', phones: [] }]);

  expect(await addressBook.listEntries()).toMatchObject([{ name: 'Hafiz Plumbing' }]);
});

test.each([0, 500, 1_201])('reads all of %i contacts', async (contactCount) => {
  mockContacts(Array.from({ length: contactCount }, (_, id) => ({ id: String(id), phones: [] })));

  expect(await addressBook.listEntries()).toHaveLength(contactCount);
});
