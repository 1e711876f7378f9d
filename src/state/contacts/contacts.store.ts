import type { PublicProfile } from '@domain/user';

import type { SessionScope } from '@/lib/session/session-scope';

export interface ContactsStore {
  /** `phone` is an E.164 number. Only its hash leaves the device. */
  findUserByPhone: (phone: string) => Promise<PublicProfile | null>;
}

export function createContactsStore({ backend, device }: SessionScope): ContactsStore {
  return {
    async findUserByPhone(phone) {
      const phoneHash = await device.cryptography.computeSha256(phone);
      const { matches } = await backend.callFunction('matchContacts', { phoneHashes: [phoneHash] });
      return matches[0]?.profile ?? null;
    },
  };
}
