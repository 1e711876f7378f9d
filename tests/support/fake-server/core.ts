import type { Account } from '@domain/user';

import { createCollection } from './collection';

export type FakeServerCore = ReturnType<typeof createFakeServerCore>;

/** The accounts and the clock, which every fake service shares. */
export function createFakeServerCore() {
  const accounts = createCollection<Account>();
  let serverTime = Date.now() * 1_000;
  let userCount = 0;

  return {
    accounts,
    /** Each call returns a later time. The device clock has no effect on it. */
    getServerTime: () => (serverTime += 1),
    advanceServerTime: (durationMs: number) => void (serverTime += durationMs * 1_000),
    createUser(displayName: string | null) {
      userCount += 1;
      const userId = `user-${userCount}`;
      const account: Account = {
        phone: `+6012345${6000 + userCount}`,
        displayName,
        photoPath: null,
        language: 'en',
        notificationsEnabled: true,
        status: 'active',
      };
      accounts.setDocument(userId, account);
      return { userId, account };
    },
  };
}
