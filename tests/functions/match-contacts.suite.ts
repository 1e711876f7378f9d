import { DAY_MS } from '@domain/time';
import { cacheSeed } from '@tests/support/cached-seed';
import { createHandlerContext } from '@tests/support/handler-context';

import { createUser } from '../../dev/seed/factories';
import {
  DAILY_HASH_QUOTA,
  DAILY_SYNC_QUOTA,
  matchContacts,
} from '../../functions/src/contacts/match-contacts';
import { computeSha256 } from '../../functions/src/shared/hash';
import { consumeRateLimit } from '../../functions/src/shared/rate-limit';

const NON_MEMBER_HASHES = Array.from({ length: 70 }, (_, index) => computeSha256(String(index)));

const seedUsers = cacheSeed(async (context) => {
  const caller = await createUser(context, { displayName: 'Aisyah' });
  const member = await createUser(context, { displayName: 'Rohana' });
  return { caller, member };
});

async function createFixture() {
  const context = createHandlerContext();
  const { caller, member } = await seedUsers(context);
  return {
    context,
    member,
    memberHash: computeSha256(member.phone),
    matchHashes: async (phoneHashes: string[]) =>
      (await matchContacts(context, { phoneHashes }, caller)).matches,
    consumeQuota: (hashCount: number) =>
      consumeRateLimit(context, `${caller.userId}_phoneHashes`, DAILY_HASH_QUOTA, hashCount),
  };
}

test('returns only the public profile of a member among many hashes', async () => {
  const { member, memberHash, matchHashes } = await createFixture();

  const matches = await matchHashes([...NON_MEMBER_HASHES, memberHash]);

  const profile = {
    userId: member.userId,
    displayName: 'Rohana',
    photoPath: null,
    isDeleted: false,
  };
  expect(matches).toEqual([{ phoneHash: memberHash, profile }]);
});

test.each([{ status: 'suspended' }, { status: 'deleted' }, { displayName: null }])(
  'omits an account with %j',
  async (changes) => {
    const { context, member, memberHash, matchHashes } = await createFixture();
    await context.firestore.doc(`users/${member.userId}`).update(changes);

    expect(await matchHashes([memberHash])).toEqual([]);
  },
);

test('stores no hash of the request', async () => {
  const { context, matchHashes } = await createFixture();

  await matchHashes(NON_MEMBER_HASHES);

  const collections = await context.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  const storedText = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map((document) => [document.id, document.data()])),
  );
  expect(NON_MEMBER_HASHES.filter((hash) => storedText.includes(hash))).toEqual([]);
});

test('counts each hash of a sync against the daily quota', async () => {
  const { matchHashes, consumeQuota } = await createFixture();
  await consumeQuota(DAILY_SYNC_QUOTA.limit - NON_MEMBER_HASHES.length);
  await matchHashes(NON_MEMBER_HASHES);

  const request = matchHashes(NON_MEMBER_HASHES.slice(0, 2));

  await expect(request).rejects.toMatchObject({ code: 'rate-limited' });
});

test('allows a number search after syncs have used their quota', async () => {
  const { memberHash, matchHashes, consumeQuota } = await createFixture();
  await consumeQuota(DAILY_SYNC_QUOTA.limit);

  expect(await matchHashes([memberHash])).toHaveLength(1);
});

test('rejects a number search above the daily quota', async () => {
  const { memberHash, matchHashes, consumeQuota } = await createFixture();
  await consumeQuota(DAILY_HASH_QUOTA.limit);

  await expect(matchHashes([memberHash])).rejects.toMatchObject({ code: 'rate-limited' });
});

test('renews the quota the next day', async () => {
  const { context, memberHash, matchHashes, consumeQuota } = await createFixture();
  await consumeQuota(DAILY_HASH_QUOTA.limit);

  context.advanceClock(DAY_MS);

  expect(await matchHashes([memberHash])).toHaveLength(1);
});
