/** "limited" is iOS's access to the contacts that the user has selected. */
export type AddressBookPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface AddressBookEntry {
  id: string;
  /** Empty for an entry without a name. */
  name: string;
  /** The phone fields as the user typed them. */
  phoneFields: string[];
}

export interface AddressBook {
  /** Never shows a prompt. */
  getPermission: () => Promise<AddressBookPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<AddressBookPermission>;
  /** Lets the user extend "limited" access. Resolves when the system picker closes. */
  presentAccessPicker: () => Promise<void>;
  listEntries: () => Promise<AddressBookEntry[]>;
}
