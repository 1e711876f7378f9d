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

interface AuthDependencies {
  storage: KeyValueStorage;
  authApi: AuthApi;
  tasks: TaskScope;
  createSession: (user: SignedInUser, onRevoked: () => void) => Promise<Session>;
}

export function createAuthStore(dependencies: AuthDependencies): AuthStore {
  const { storage, authApi, tasks, createSession } = dependencies;
  // Firebase Auth waits for the network before it reports its user, so the app stores its own copy.
  const user$ = createPersistedObservable<SignedInUser | null>(storage, 'signedInUser', null);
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

  function signIn({ customToken, ...user }: CallableOutput<'verifyCode'>): Promise<void> {
    return mutex.runExclusive(async () => {
      await authApi.signIn(customToken);
      user$.set(user);
      await startSession(user);
    });
  }

  function signOut(): Promise<void> {
    return mutex.runExclusive(async () => {
      const endingSession = session;
      session = null;
      status$.set('signed-out');
      await endingSession?.close();
      await authApi.signOut();
      await endingSession?.deleteLocalData();
      // This is last, so that the next launch finishes a sign-out that was interrupted.
      user$.set(null);
    });
  }

  tasks.run(restoreSession);
  tasks.onDispose(
    authApi.subscribeToUserId((userId) => {
      const user = user$.peek();
      if (user !== null && user.userId !== userId) tasks.run(signOut);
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
