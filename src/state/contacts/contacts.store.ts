import type { PublicProfile } from '@domain/user';
import { observable, ObservableHint } from '@legendapp/state';

import {
  type Contact,
  type ContactSections,
  filterContacts,
  groupContacts,
} from '@/lib/contacts/contact';
import type { SessionScope } from '@/lib/session/session-scope';

import type { DeviceStatusStore } from '../application/device-status.store';
import type { BlocksStore } from '../safety/blocks.store';
import type { SignedInUser } from '../session/session';
import { type ContactSyncStore, createContactSyncStore } from './contact-sync.store';

/** The synchronous methods are observable, and work offline. */
export interface ContactsStore {
  sync: ContactSyncStore;
  /** Omits blocked users. An empty `query` matches every contact. */
  searchContacts: (query: string) => ContactSections;
  isContact: (userId: string) => boolean;
  /** Returns the name that the address book has for a user. */
  getLocalName: (userId: string) => string | undefined;
  /** `phone` is an E.164 number. Only its hash leaves the device. */
  findUserByPhone: (phone: string) => Promise<PublicProfile | null>;
}

interface ContactsOptions {
  user: SignedInUser;
  blocks: BlocksStore;
  deviceStatus: DeviceStatusStore;
}

interface ContactIndex {
  sections: ContactSections;
  localNamesByUserId: Map<string, string>;
}

function createContactIndex(contacts: Contact[]): ContactIndex {
  const sections = groupContacts(contacts);
  const localNamesByUserId = new Map(
    sections.members.map(({ profile, localName }) => [profile.userId, localName]),
  );
  // Without the hint, Legend State would compare thousands of contacts field by field.
  return ObservableHint.opaque({ sections, localNamesByUserId });
}

export function createContactsStore(
  scope: SessionScope,
  { user, blocks, deviceStatus }: ContactsOptions,
): ContactsStore {
  const { backend, device } = scope;
  const index$ = observable<object>(createContactIndex([]));
  const getIndex = (): ContactIndex => index$.get() as ContactIndex;

  return {
    sync: createContactSyncStore(scope, {
      user,
      deviceStatus,
      publishContacts: (contacts) => index$.set(createContactIndex(contacts)),
    }),
    searchContacts(query) {
      const { members, invitees } = filterContacts(getIndex().sections, query);
      const blockedUserIds = new Set(blocks.listBlockedUserIds());
      return {
        members: members.filter(({ profile }) => !blockedUserIds.has(profile.userId)),
        invitees,
      };
    },
    isContact: (userId) => getIndex().localNamesByUserId.has(userId),
    getLocalName: (userId) => getIndex().localNamesByUserId.get(userId) || undefined,
    async findUserByPhone(phone) {
      const phoneHash = await device.cryptography.computeSha256(phone);
      const { matches } = await backend.callFunction('matchContacts', { phoneHashes: [phoneHash] });
      return matches[0]?.profile ?? null;
    },
  };
}
