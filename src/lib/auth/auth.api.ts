import { AppError } from '@domain/errors';
import {
  type Auth,
  type AuthError,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import type { Unsubscribe } from '@/platform/subscription';

export interface AuthApi {
  signIn: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** The first call can take as long as a network timeout, because the SDK reloads the user. */
  subscribeToUserId: (listener: (userId: string | null) => void) => Unsubscribe;
}

export function createAuthApi(auth: Auth): AuthApi {
  return {
    async signIn(customToken) {
      try {
        await signInWithCustomToken(auth, customToken);
      } catch (error) {
        const { code } = error as AuthError;
        throw new AppError('unavailable', `signInWithCustomToken failed with ${code}`);
      }
    },
    signOut: () => signOut(auth),
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
