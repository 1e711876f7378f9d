import type { CallableOutput, ParsedCallableInput } from '@domain/callables';
import { DAY_MS } from '@domain/time';
import { accountSchema, toPublicProfile } from '@domain/user';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { AuthenticatedUser } from '../shared/callable';
import type { BackendContext } from '../shared/context';
import { parseDocuments } from '../shared/documents';
import { consumeRateLimit, type RateLimit } from '../shared/rate-limit';

const matchedUserSchema = accountSchema.extend({ id: z.string(), phoneHash: z.string() });

/** The hash of any number can be computed, so this quota is what limits enumeration. */
export const DAILY_HASH_QUOTA: RateLimit = { limit: 10_000, windowMs: DAY_MS };

/** A sync cannot use the last 200 hashes of the quota, so that number search stays available. */
export const DAILY_SYNC_QUOTA: RateLimit = {
  ...DAILY_HASH_QUOTA,
  limit: DAILY_HASH_QUOTA.limit - 200,
};

const MAX_IN_FILTER_VALUES = 30;

/** Splits hashes into the values of "in" queries, each of which bills its results and at least one read. */
export function planHashQueries(phoneHashes: string[]): string[][] {
  return chunk(phoneHashes, MAX_IN_FILTER_VALUES);
}

/**
 * Blocks do not affect the result. The app hides a user whom the caller has blocked, where a
 * missing match would list that user under "Invite", and would reveal a block by that user.
 */
export async function matchContacts(
  context: BackendContext,
  input: ParsedCallableInput<'matchContacts'>,
  { userId }: AuthenticatedUser,
): Promise<CallableOutput<'matchContacts'>> {
  const phoneHashes = [...new Set(input.phoneHashes)];
  const quotaKey = `${userId}_phoneHashes`;
  const quota = phoneHashes.length === 1 ? DAILY_HASH_QUOTA : DAILY_SYNC_QUOTA;
  await consumeRateLimit(context, quotaKey, quota, phoneHashes.length);

  const users = context.firestore.collection('users');
  const snapshots = await Promise.all(
    planHashQueries(phoneHashes).map((batch) => users.where('phoneHash', 'in', batch).get()),
  );

  const matches = snapshots
    .flatMap(({ docs }) => parseDocuments(docs, matchedUserSchema))
    .filter(({ status, displayName }) => status === 'active' && displayName !== null)
    .map((user) => ({ phoneHash: user.phoneHash, profile: toPublicProfile(user.id, user) }));
  return { matches };
}
