import { MAX_HASHES_PER_REQUEST } from '@domain/contacts';
import { AppError } from '@domain/errors';
import { chunk, partition } from 'es-toolkit/array';

import type { CallFunction } from '../backend/callable.api';
import type { Contact } from './contact';

interface ProfileRequest {
  contacts: Contact[];
  /** The result of the previous sync. */
  storedContacts: Contact[];
  isCancelled: () => boolean;
}

interface ProfileResult {
  /** After a failure, a stored number keeps its profile, and an unchecked new one is omitted. */
  contacts: Contact[];
  failure: AppError | null;
}

/** Sets the profile of each contact. Only hashes leave the device. */
export async function fetchProfiles(
  callFunction: CallFunction,
  { contacts, storedContacts, isCancelled }: ProfileRequest,
): Promise<ProfileResult> {
  const profiles = new Map(storedContacts.map(({ phoneHash, profile }) => [phoneHash, profile]));
  // New numbers go first, so that an address book larger than the quota completes over several days.
  const orderedHashes = partition(
    contacts.map(({ phoneHash }) => phoneHash),
    (phoneHash) => !profiles.has(phoneHash),
  ).flat();

  let failure: AppError | null = null;
  try {
    for (const phoneHashes of chunk(orderedHashes, MAX_HASHES_PER_REQUEST)) {
      if (isCancelled()) break;
      const { matches } = await callFunction('matchContacts', { phoneHashes });
      phoneHashes.forEach((phoneHash) => profiles.set(phoneHash, null));
      matches.forEach(({ phoneHash, profile }) => profiles.set(phoneHash, profile));
    }
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    failure = error;
  }

  const checkedContacts = contacts.flatMap((contact) => {
    const profile = profiles.get(contact.phoneHash);
    return profile === undefined ? [] : { ...contact, profile };
  });
  return { contacts: checkedContacts, failure };
}
