import { SECOND_MS } from '@domain/time';
import type { Account, AccountChanges } from '@domain/user';
import { batch } from '@legendapp/state';
import { omitBy } from 'es-toolkit/object';

import { startListener } from '@/lib/backend/listener';
import type { SessionScope } from '@/lib/session/session-scope';
import { createWorker, type RetryPolicy } from '@/lib/tasks/worker';

import type { PreferencesStore } from '../preferences/preferences.store';
import { createPersistedObservable } from '../shared/persisted-observable';

const RETRY_POLICY: RetryPolicy = { getDelayMs: () => 10 * SECOND_MS, defersRequests: true };

export interface AccountStore {
  /** Returns the server's account with the queued changes applied. */
  getAccount: () => Account;
  /** Resolves when the server has stored `changes`. */
  saveChanges: (changes: AccountChanges) => Promise<void>;
  /** Applies `changes` at once, and sends them when the device is online. */
  queueChanges: (changes: AccountChanges) => void;
  /** Resolves when the server has closed the account, and then ends the session. */
  deleteAccount: () => Promise<void>;
}

interface AccountOptions {
  initialAccount: Account;
  preferences: PreferencesStore;
  onRevoked: () => void;
}

export function createAccountStore(
  { userId, backend, device, userStorage, tasks }: SessionScope,
  { initialAccount, preferences, onRevoked }: AccountOptions,
): AccountStore {
  const serverAccount$ = createPersistedObservable(userStorage, 'account', { ...initialAccount });
  const queuedChanges$ = createPersistedObservable<AccountChanges>(
    userStorage,
    'accountChanges',
    {},
  );
  const getAccount = (): Account => ({ ...serverAccount$.get(), ...queuedChanges$.get() });

  async function saveChanges(changes: AccountChanges): Promise<void> {
    await backend.account.updateAccount(userId, changes);
    batch(() => {
      serverAccount$.assign(changes);
      queuedChanges$.set(omitBy(queuedChanges$.peek(), (value, field) => changes[field] === value));
    });
  }

  async function flushChanges(): Promise<void> {
    const changes = { ...queuedChanges$.peek() };
    if (Object.keys(changes).length === 0 || !device.connectivity.isOnline()) return;
    await saveChanges(changes);
  }

  const scheduleFlush = createWorker(tasks, flushChanges, RETRY_POLICY);

  function queueChanges(changes: AccountChanges): void {
    queuedChanges$.assign(changes);
    scheduleFlush();
  }

  async function deleteAccount(): Promise<void> {
    await backend.callFunction('deleteAccount', {});
    onRevoked();
  }

  /** The server needs the language for notifications. A device with no selection adopts it. */
  function reconcileLanguage(): void {
    const selectedLanguage = preferences.selectedLanguage$.peek();
    const { language } = getAccount();
    if (selectedLanguage === null) preferences.selectedLanguage$.set(language);
    else if (selectedLanguage !== language) queueChanges({ language: selectedLanguage });
  }

  startListener<Account | null>(tasks, {
    createSubscriber: () => (observer) => backend.account.subscribeToAccount(userId, observer),
    handleValue(account) {
      if (account === null || account.status === 'deleted') return onRevoked();
      // A snapshot from before Profile setup can arrive after its save. A name is never removed.
      const displayName = account.displayName ?? serverAccount$.displayName.peek();
      serverAccount$.set({ ...account, displayName });
    },
  });
  reconcileLanguage();
  tasks.onDispose(preferences.selectedLanguage$.onChange(reconcileLanguage));
  tasks.onDispose(device.connectivity.subscribe(scheduleFlush));
  scheduleFlush();

  return { getAccount, saveChanges, queueChanges, deleteAccount };
}
