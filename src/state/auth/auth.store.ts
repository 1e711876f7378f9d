import type { CallableOutput } from '@domain/callables';
import { type Observable, observable } from '@legendapp/state';
import { Mutex } from 'async-mutex';

import type { AuthApi } from '@/lib/auth/auth.api';
import type { TaskScope } from '@/lib/tasks/task-scope';
import type { KeyValueStorage } from '@/platform/key-value/key-value';

import type { Session, SignedInUser } from '../session/session';
import { createPersistedObservable } from '../shared/persisted-observable';

export type AuthStatus = 'restoring' | 'restore-failed' | 'signed-out' | 'signed-in';

export interface AuthStore {
  status$: Observable<AuthStatus>;
  getSession: () => Session | null;
  restoreSession: () => Promise<void>;
  signIn: (credentials: CallableOutput<'verifyCode'>) => Promise<void>;
  /** Ends the session and deletes the user's data from the device. */
  signOut: () => Promise<void>;
}

/** Identifies the user whose data is on the device, which can outlast that user's session. */
interface LocalDataRecord {
  userId: string;
  /** Set first at sign-out, so that the next launch finishes an interrupted deletion. */
  isDeletionPending: boolean;
}

interface AuthDependencies {
  storage: KeyValueStorage;
  authApi: AuthApi;
  tasks: TaskScope;
  deleteLocalData: (userId: string) => Promise<void>;
  createSession: (user: SignedInUser, onRevoked: () => void) => Promise<Session>;
}

export function createAuthStore(dependencies: AuthDependencies): AuthStore {
  const { storage, authApi, tasks, createSession, deleteLocalData } = dependencies;
  // Firebase Auth waits for the network before it reports its user, so the app stores its own copy.
  const user$ = createPersistedObservable<SignedInUser | null>(storage, 'signedInUser', null);
  const localData$ = createPersistedObservable<LocalDataRecord | null>(storage, 'localData', null);
  const status$ = observable<AuthStatus>('restoring');
  const mutex = new Mutex();
  let session: Session | null = null;

  async function startSession(user: SignedInUser): Promise<void> {
    session = await createSession(user, () => tasks.run(signOut));
    status$.set('signed-in');
  }

  function restoreSession(): Promise<void> {
    return mutex.runExclusive(async () => {
      const user = user$.peek();
      try {
        if (user === null) status$.set('signed-out');
        else if (session === null) await startSession(user);
      } catch (error) {
        tasks.reportError(error);
        status$.set('restore-failed');
      }
    });
  }

  async function endSession(): Promise<void> {
    const endingSession = session;
    session = null;
    user$.set(null);
    status$.set('signed-out');
    await endingSession?.calls.endCallBeforeSignOut();
    await endingSession?.close();
    await authApi.signOut();
  }

  async function deleteRecordedData(): Promise<void> {
    const localData = localData$.peek();
    if (localData) await deleteLocalData(localData.userId);
    localData$.set(null);
  }

  function signIn({ customToken, ...user }: CallableOutput<'verifyCode'>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (localData$.peek()?.userId !== user.userId) await deleteRecordedData();
      await authApi.signIn(customToken);
      localData$.set({ userId: user.userId, isDeletionPending: false });
      user$.set(user);
      await startSession(user);
    });
  }

  function signOut(): Promise<void> {
    return mutex.runExclusive(async () => {
      localData$.set((localData) => localData && { ...localData, isDeletionPending: true });
      await endSession();
      await deleteRecordedData();
    });
  }

  tasks.run(localData$.peek()?.isDeletionPending ? signOut : restoreSession);
  tasks.onDispose(
    authApi.subscribeToUserId((userId) => {
      const user = user$.peek();
      // Firebase Auth also drops its user after a server error, so unsent messages are kept.
      if (user !== null && user.userId !== userId) tasks.run(() => mutex.runExclusive(endSession));
    }),
  );

  return {
    status$,
    getSession: () => (status$.get() === 'signed-in' ? session : null),
    restoreSession,
    signIn,
    signOut,
  };
}
