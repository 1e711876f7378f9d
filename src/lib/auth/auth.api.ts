import { AppError } from '@domain/errors';
import type { EpochMicros } from '@domain/time';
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
  /** A past server time that costs no Firestore operation. Resolves to 0 without an ID token. */
  getTokenIssueTime: () => Promise<EpochMicros>;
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
    async getTokenIssueTime() {
      await auth.authStateReady();
      // The refresh of an expired token fails while the device is offline.
      const token = await auth.currentUser?.getIdTokenResult().catch(() => undefined);
      return token ? Number(token.claims.iat) * 1_000_000 : 0;
    },
    subscribeToUserId: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
