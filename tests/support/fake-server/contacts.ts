import { contactsCallables } from '@domain/contacts';
import { toPublicProfile } from '@domain/user';

import { computeSha256 } from '../../../functions/src/shared/hash';
import type { FakeServerCore } from './core';

export function createFakeContactsCallables({ accounts }: FakeServerCore) {
  return {
    matchContacts(input: unknown) {
      const { phoneHashes } = contactsCallables.matchContacts.input.parse(input);
      const members = accounts.listEntries().map(([userId, account]) => ({
        phoneHash: computeSha256(account.phone ?? ''),
        profile: toPublicProfile(userId, account),
      }));
      return { matches: members.filter(({ phoneHash }) => phoneHashes.includes(phoneHash)) };
    },
  };
}
