import { type ErrorCode, getErrorCode } from '@domain/errors';
import { DAY_MS, SECOND_MS } from '@domain/time';
import { batch, type Observable, observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';

import type { Contact } from '@/lib/contacts/contact';
import { createContactRepository } from '@/lib/contacts/contact.repository';
import { fetchProfiles } from '@/lib/contacts/fetch-profiles';
import { readContacts } from '@/lib/contacts/read-contacts';
import type { SessionScope } from '@/lib/session/session-scope';
import type { AddressBookPermission } from '@/platform/address-book/address-book';

import type { DeviceStatusStore } from '../application/device-status.store';
import type { SignedInUser } from '../session/session';
import { createPersistedObservable } from '../shared/persisted-observable';

const SYNC_INTERVAL_MS = DAY_MS;
const RETRY_DELAY_MS = 2 * SECOND_MS;

export interface ContactSyncState {
  /** Null until the system has reported it. */
  permission: AddressBookPermission | null;
  isLoading: boolean;
  /** The failure of the last sync. */
  errorCode: ErrorCode | null;
}

export interface ContactSyncStore {
  state$: Observable<ContactSyncState>;
  /** True for a new user who has not yet answered the dialog about what a sync uploads. */
  isExplainerPending$: Observable<boolean>;
  isEnabled: () => boolean;
  /** Requests the permission, and resolves to the answer without waiting for the sync. */
  enableSync: () => Promise<AddressBookPermission>;
  /** Deletes the stored contacts. */
  disableSync: () => Promise<void>;
  /** Syncs regardless of the time of the last sync. Rejects if the sync fails. */
  refreshContacts: () => Promise<void>;
}

interface ContactSyncOptions {
  user: SignedInUser;
  deviceStatus: DeviceStatusStore;
  publishContacts: (contacts: Contact[]) => void;
}

interface SyncRecord {
  timeMs: number;
  permission: AddressBookPermission;
  errorCode: ErrorCode | null;
}

export function createContactSyncStore(
  { backend, database, device, userStorage, tasks }: SessionScope,
  { user, deviceStatus, publishContacts }: ContactSyncOptions,
): ContactSyncStore {
  const repository = createContactRepository(database);
  // An earlier account may have granted the permission, so each sign-in needs its own consent.
  const isEnabled$ = createPersistedObservable(userStorage, 'isContactSyncEnabled', false);
  const isNewUser = user.account.displayName === null;
  const isExplainerPending$ = createPersistedObservable(
    userStorage,
    'contactsExplainer',
    isNewUser,
  );
  const lastSync$ = createPersistedObservable<SyncRecord | null>(userStorage, 'contactSync', null);
  const state$ = observable<ContactSyncState>({
    permission: null,
    isLoading: true,
    errorCode: lastSync$.peek()?.errorCode ?? null,
  });
  const mutex = new Mutex();

  async function storeContacts(contacts: Contact[]): Promise<void> {
    await repository.replaceContacts(contacts);
    publishContacts(contacts);
  }

  function isSyncDue(permission: AddressBookPermission): boolean {
    const lastSync = lastSync$.peek();
    if (lastSync?.permission !== permission) return true;
    // The absolute value keeps a clock that was set back from suspending the sync.
    return Math.abs(Date.now() - lastSync.timeMs) >= SYNC_INTERVAL_MS;
  }

  async function syncContacts(permission: AddressBookPermission): Promise<void> {
    state$.assign({ isLoading: true, errorCode: null });
    const { contacts, failure } = await fetchProfiles(backend.callFunction, {
      contacts: await readContacts(device, user.account.phone ?? ''),
      storedContacts: await repository.listContacts(),
      isCancelled: () => !isEnabled$.peek() || tasks.isDisposed(),
    });
    if (!isEnabled$.peek()) return;
    await storeContacts(contacts);
    const errorCode = failure?.code ?? null;
    // Only a network failure is retried before the next interval.
    if (errorCode !== 'unavailable') lastSync$.set({ timeMs: Date.now(), permission, errorCode });
    if (failure) throw failure;
  }

  /** Makes the stored contacts agree with the setting, the permission and the address book. */
  function reconcileContacts({ isForced } = { isForced: false }): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        const permission = await device.addressBook.getPermission();
        state$.permission.set(permission);
        if (!isEnabled$.peek() || permission === 'denied' || permission === 'undetermined') {
          lastSync$.set(null);
          await storeContacts([]);
        } else if (isForced || isSyncDue(permission)) {
          await syncContacts(permission);
        }
      } catch (error) {
        state$.errorCode.set(getErrorCode(error));
        throw error;
      } finally {
        state$.isLoading.set(false);
      }
    });
  }

  /** One retry covers a timeout, after which no connectivity change would start another sync. */
  async function reconcileWithRetry(): Promise<void> {
    try {
      await reconcileContacts();
    } catch (error) {
      if (getErrorCode(error) !== 'unavailable' || !device.connectivity.isOnline()) throw error;
      await tasks.delay(RETRY_DELAY_MS);
      if (!tasks.isDisposed()) await reconcileContacts();
    }
  }

  /** The Contacts screen shows an expected failure, from `errorCode`. */
  function reconcileInBackground(): void {
    reconcileWithRetry().catch(tasks.reportUnexpectedError);
  }

  async function loadStoredContacts(): Promise<void> {
    // The matches come first, because the Chats list needs their names.
    publishContacts(await repository.listMatches());
    publishContacts(await repository.listContacts());
  }

  tasks.run(() => mutex.runExclusive(loadStoredContacts));
  reconcileInBackground();
  tasks.onDispose(deviceStatus.onResume(reconcileInBackground));

  return {
    state$,
    isExplainerPending$,
    isEnabled: () => isEnabled$.get(),
    async enableSync() {
      const permission = await device.addressBook.requestPermission();
      batch(() => {
        isEnabled$.set(true);
        state$.set({ permission, isLoading: true, errorCode: null });
      });
      reconcileInBackground();
      return permission;
    },
    disableSync() {
      isEnabled$.set(false);
      publishContacts([]);
      return reconcileContacts();
    },
    refreshContacts: () => reconcileContacts({ isForced: true }),
  };
}
