import type { AddressBook, AddressBookPermission } from '@/platform/address-book/address-book';

import { ADDRESS_BOOK } from '../../seed/address-book';
import { readPreviewSetting } from './preview-settings';

function readPermission(): AddressBookPermission {
  return readPreviewSetting<AddressBookPermission>('contacts', 'granted');
}

export const addressBook: AddressBook = {
  getPermission: async () => readPermission(),
  /** The browser's confirmation dialog stands in for the system prompt. */
  async requestPermission() {
    if (readPermission() === 'undetermined') {
      const answer = window.confirm('Allow Dekat to access your contacts?') ? 'granted' : 'denied';
      localStorage.setItem('preview.contacts', JSON.stringify(answer));
    }
    return readPermission();
  },
  presentAccessPicker: async () => undefined,
  listEntries: async () =>
    Object.entries(readPreviewSetting('addressBook', ADDRESS_BOOK)).map(([name, phoneField]) => ({
      id: name,
      name,
      phoneFields: [phoneField],
    })),
};
