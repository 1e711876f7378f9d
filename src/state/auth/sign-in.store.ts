import { AppError, getErrorDetails } from '@domain/errors';
import {
  DEFAULT_REGION,
  formatPhoneInput,
  normalizePhoneNumber,
  type PhoneInput,
  resolveRegion,
} from '@domain/phone';
import { SECOND_MS } from '@domain/time';
import { type Observable, observable } from '@legendapp/state';

import type { Backend } from '@/lib/backend/backend';
import type { DeviceServices } from '@/platform/services';

import type { PreferencesStore } from '../preferences/preferences.store';
import type { AuthStore } from './auth.store';

export interface CodeRequest {
  phone: string;
  /** Device time. */
  resendAtMs: number;
}

export interface SignInStore {
  phoneInput$: Observable<PhoneInput>;
  codeRequest$: Observable<CodeRequest | null>;
  updatePhoneInput: (changes: Partial<PhoneInput>) => void;
  /** Resolves once the typed number has a code that the user can enter. */
  submitPhone: () => Promise<void>;
  resendCode: () => Promise<void>;
  verifyCode: (code: string) => Promise<void>;
}

interface SignInDependencies {
  device: DeviceServices;
  backend: Backend;
  auth: AuthStore;
  preferences: PreferencesStore;
}

export function createSignInStore(dependencies: SignInDependencies): SignInStore {
  const { device, backend, auth, preferences } = dependencies;
  const region = resolveRegion(device.locale.regionCode) ?? DEFAULT_REGION;
  const phoneInput$ = observable<PhoneInput>({ region, text: '' });
  const codeRequest$ = observable<CodeRequest | null>(null);
  let attemptId = device.cryptography.createUuid();

  function startCountdown(phone: string, waitSeconds: number): void {
    codeRequest$.set({ phone, resendAtMs: Date.now() + waitSeconds * SECOND_MS });
  }

  function getRequestedPhone(): string {
    const codeRequest = codeRequest$.peek();
    if (codeRequest === null) throw new Error('codeRequest is null; call submitPhone first');
    return codeRequest.phone;
  }

  async function requestCode(phone: string): Promise<void> {
    try {
      const language = preferences.getLanguage();
      const { resendAfterSeconds } = await backend.callFunction('requestCode', { phone, language });
      startCountdown(phone, resendAfterSeconds);
    } catch (error) {
      const { retryAfterSeconds } = getErrorDetails(error);
      if (retryAfterSeconds !== undefined) startCountdown(phone, retryAfterSeconds);
      throw error;
    }
  }

  async function submitPhone(): Promise<void> {
    const phone = normalizePhoneNumber(phoneInput$.text.peek(), phoneInput$.region.peek());
    if (phone === null) throw new AppError('invalid-phone', 'phoneInput is not a valid number');
    try {
      await requestCode(phone);
    } catch (error) {
      // A user who went back, or restarted the app, can still enter the code that was sent.
      if (!getErrorDetails(error).hasUsableCode) throw error;
    }
  }

  async function verifyCode(code: string): Promise<void> {
    const input = { phone: getRequestedPhone(), code, attemptId };
    await auth.signIn(await backend.callFunction('verifyCode', input));
    // After a later sign-out, the used code must not sign this device in again.
    attemptId = device.cryptography.createUuid();
  }

  // The next user of the device must not see this user's number.
  auth.status$.onChange(({ getPrevious }) => {
    if (getPrevious() !== 'signed-in') return;
    codeRequest$.set(null);
    phoneInput$.text.set('');
  });

  return {
    phoneInput$,
    codeRequest$,
    updatePhoneInput: (changes) =>
      phoneInput$.set(formatPhoneInput({ ...phoneInput$.peek(), ...changes })),
    submitPhone,
    resendCode: () => requestCode(getRequestedPhone()),
    verifyCode,
  };
}
