import { createFakeDevice } from '@tests/support/fake-device';

import { readContacts } from './read-contacts';

function readEntries(phoneFieldsByName: Record<string, string>, ownPhone = '+60123456700') {
  const device = createFakeDevice();
  for (const [name, phoneField] of Object.entries(phoneFieldsByName)) {
    device.addressBook.addEntry(name, phoneField);
  }
  return readContacts(device, ownPhone);
}

test("a local number takes the region of the user's own number", async () => {
  const contacts = await readEntries({ Budi: '0812-3456-7801' }, '+6281234567890');

  expect(contacts).toMatchObject([{ phone: '+6281234567801' }]);
});

test('a field with two numbers yields both', async () => {
  const contacts = await readEntries({ Mak: '012-3456789 / 019-8765432' });

  expect(contacts).toMatchObject([{ phone: '+60123456789' }, { phone: '+60198765432' }]);
});

test("omits the user's own number", async () => {
  expect(await readEntries({ Me: '012-345 6789' }, '+60123456789')).toEqual([]);
});

test('keeps the named entry of a number that is saved twice', async () => {
  const contacts = await readEntries({ '': '+60198765432', Farah: '019-876 5432' });

  expect(contacts).toMatchObject([{ localName: 'Farah' }]);
});

test('sorts without regard to case or accents, with symbols last', async () => {
  const contacts = await readEntries({
    '#1 Taxi': '0162000001',
    Zul: '0162000002',
    Élise: '0162000003',
    amir: '0162000004',
  });

  expect(contacts.map(({ localName }) => localName)).toEqual(['amir', 'Élise', 'Zul', '#1 Taxi']);
});
