import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { AddressBook, AddressBookEntry, AddressBookPermission } from './address-book';

// Each page is converted to JavaScript objects in one task.
const PAGE_SIZE = 500;
const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;

function toPermission(response: ContactsPermissionResponse): AddressBookPermission {
  return response.accessPrivileges === 'limited' ? 'limited' : response.status;
}

export const addressBook: AddressBook = {
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => toPermission(await requestPermissionsAsync()),
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
  async listEntries() {
    const entries: AddressBookEntry[] = [];
    for (let offset = 0; ; offset += PAGE_SIZE) {
      const page = await Contact.getAllDetails(FIELDS, { limit: PAGE_SIZE, offset });
      for (const { id, fullName, company, phones } of page) {
        const phoneFields = phones.flatMap(({ number }) => number ?? []);
        entries.push({ id, name: fullName || company || '', phoneFields });
      }
      if (page.length < PAGE_SIZE) return entries;
    }
  },
};
