import type { AddressBookEntry, AddressBookPermission } from '@/platform/address-book/address-book';

export function createFakeAddressBook() {
  const fake = {
    permission: 'granted' as AddressBookPermission,
    /** The permission after the system prompt. */
    promptResult: 'granted' as AddressBookPermission,
    entries: [] as AddressBookEntry[],
    addEntry(name: string, ...phoneFields: string[]) {
      fake.entries.push({ id: `entry-${fake.entries.length}`, name, phoneFields });
    },

    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return fake.permission;
    },
    presentAccessPicker: async () => {},
    listEntries: async () => fake.entries,
  };
  return fake;
}
