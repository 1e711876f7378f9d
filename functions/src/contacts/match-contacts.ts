import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { DAY_MS } from '@domain/time';
import { accountSchema, toPublicProfile } from '@domain/user';
import { chunk } from 'es-toolkit';

import { listBlockedUserIds } from '../shared/blocks';
import type { Caller } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { consumeRateLimit, type RateLimit } from '../shared/rate-limit';

/** The hash of any number can be computed, so this quota is what limits enumeration. */
export const DAILY_HASH_QUOTA: RateLimit = { limit: 10_000, windowMs: DAY_MS };

const MAX_IN_FILTER_VALUES = 30;

export async function matchContacts(
  context: BackendContext,
  input: ParsedCallableInput<'matchContacts'>,
  caller: Caller,
): Promise<CallableOutput<'matchContacts'>> {
  const { firestore } = context;
  const phoneHashes = [...new Set(input.phoneHashes)];
  const quotaKey = `${caller.userId}_phoneHashes`;
  await consumeRateLimit(context, quotaKey, DAILY_HASH_QUOTA, phoneHashes.length);

  const [blockedUserIds, ...snapshots] = await Promise.all([
    listBlockedUserIds(firestore, caller.userId),
    ...chunk(phoneHashes, MAX_IN_FILTER_VALUES).map((batch) =>
      firestore.collection('users').where('phoneHash', 'in', batch).get(),
    ),
  ]);

  const matches = snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((user) => !blockedUserIds.has(user.id))
    .map((user) => ({ user, account: accountSchema.parse(user.data()) }))
    .filter(({ account }) => account.status === 'active' && account.displayName !== null)
    .map(({ user, account }) => ({
      phoneHash: String(user.get('phoneHash')),
      profile: toPublicProfile(user.id, account),
    }));
  return { matches };
}
