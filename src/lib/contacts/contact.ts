import { foldText, normalizeTypedText } from '@domain/text';
import type { PublicProfile } from '@domain/user';
import { uniqBy } from 'es-toolkit/array';

/** One phone number of the address book. It exists only on the device. */
export interface Contact {
  /** The address-book entry. The numbers of one person share it. */
  entryId: string;
  /** Empty for an entry without a name. */
  localName: string;
  /** `localName` after foldText, for sorting and searching. */
  foldedName: string;
  /** An E.164 number. */
  phone: string;
  phoneHash: string;
  /** Null if no member has this number. */
  profile: PublicProfile | null;
}

export type ContactMatch = Contact & { profile: PublicProfile };

export interface ContactSections {
  members: ContactMatch[];
  /** One number of each person who has no matching number. */
  invitees: Contact[];
}

function isMatch(contact: Contact): contact is ContactMatch {
  return contact.profile !== null;
}

export function groupContacts(contacts: Contact[]): ContactSections {
  const members = contacts.filter(isMatch);
  const memberEntryIds = new Set(members.map(({ entryId }) => entryId));
  const otherContacts = contacts.filter(({ entryId }) => !memberEntryIds.has(entryId));
  return { members, invitees: uniqBy(otherContacts, ({ entryId }) => entryId) };
}

/** Keeps the contacts whose names contain every word of `query`, or whose number contains it. */
export function filterContacts(sections: ContactSections, query: string): ContactSections {
  const words = foldText(query).split(' ');
  // E.164 has no trunk prefix and no international prefix, so leading zeros are removed.
  const numberPart = normalizeTypedText(query)
    .replace(/[\s().\p{Pd}]/gu, '')
    .replace(/^0+/, '');

  function matchesQuery({ foldedName, phone, profile }: Contact): boolean {
    const names = profile ? `${foldedName} ${foldText(profile.displayName)}` : foldedName;
    return phone.includes(numberPart) || words.every((word) => names.includes(word));
  }

  return {
    members: sections.members.filter(matchesQuery),
    invitees: sections.invitees.filter(matchesQuery),
  };
}
