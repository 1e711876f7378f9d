import type { AddressBookEntry, AddressBookPermission } from '@/platform/address-book/address-book';

export function createFakeAddressBook() {
  const addressBook = {
    permission: 'granted' as AddressBookPermission,
    /** The permission after the system prompt. */
    promptResult: 'granted' as AddressBookPermission,
    entries: [] as AddressBookEntry[],
    addEntry(name: string, ...phoneFields: string[]) {
      addressBook.entries.push({ id: `entry-${addressBook.entries.length}`, name, phoneFields });
    },

    getPermission: async () => addressBook.permission,
    async requestPermission() {
      if (addressBook.permission === 'undetermined')
        addressBook.permission = addressBook.promptResult;
      return addressBook.permission;
    },
    presentAccessPicker: async () => {},
    listEntries: async () => addressBook.entries,
  };
  return addressBook;
}
