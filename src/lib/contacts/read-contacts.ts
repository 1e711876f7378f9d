import { extractPhoneNumbers, getPhoneRegion } from '@domain/phone';
import { collapseWhitespace, foldText } from '@domain/text';
import { partition, uniqBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';

import type { AddressBook } from '@/platform/address-book/address-book';
import type { Cryptography } from '@/platform/cryptography/cryptography';

import type { Contact } from './contact';

// Parsing thousands of numbers can take seconds, so the loop yields to rendering.
const TIME_SLICE_MS = 8;

interface ContactSources {
  addressBook: Pick<AddressBook, 'listEntries'>;
  cryptography: Pick<Cryptography, 'computeSha256'>;
}

/**
 * Returns each distinct valid number of the address book except `ownPhone`, sorted by name and
 * without a profile. A number without a calling code takes the region of `ownPhone`.
 */
export async function readContacts(
  { addressBook, cryptography }: ContactSources,
  ownPhone: string,
): Promise<Contact[]> {
  const region = getPhoneRegion(ownPhone);
  const entries = await addressBook.listEntries();
  const contacts: Contact[] = [];
  let sliceStartMs = Date.now();

  for (const { id: entryId, name, phoneFields } of entries) {
    const names = { localName: collapseWhitespace(name), foldedName: foldText(name) };
    for (const phone of phoneFields.flatMap((field) => extractPhoneNumbers(field, region))) {
      if (phone === ownPhone) continue;
      const phoneHash = await cryptography.computeSha256(phone);
      contacts.push({ entryId, ...names, phone, phoneHash, profile: null });
    }
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await delay(0);
      sliceStartMs = Date.now();
    }
  }
  return uniqBy(sortByName(contacts), ({ phone }) => phone);
}

/** Compares code points, because localeCompare makes a native call per comparison on Hermes. */
function compareNames(first: Contact, second: Contact): number {
  if (first.foldedName === second.foldedName) return 0;
  return first.foldedName < second.foldedName ? -1 : 1;
}

/** Names that do not start with a letter come last. */
function sortByName(contacts: Contact[]): Contact[] {
  const sortedContacts = [...contacts].sort(compareNames);
  return partition(sortedContacts, ({ foldedName }) => /^\p{L}/u.test(foldedName)).flat();
}
