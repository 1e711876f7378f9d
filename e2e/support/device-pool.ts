import type { Language } from '@domain/language';
import { type Browser, expect } from '@playwright/test';

import { createUser, type SeededUser } from '../../dev/seed/factories';
import type { BackendContext } from '../../functions/src/shared/context';
import {
  createDevicePage,
  type Device,
  type DeviceOptions,
  type DevicePage,
  launchApp,
} from './device';
import { signIn } from './sign-in';

export type SignedInDevice = Device & { user: SeededUser };

export interface DevicePool {
  /** Opens the app, signed out and with empty storage, in a browser context of its own. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Signs in on a new device. A string is the display name of a new user. */
  signInAs: (user: string | SeededUser, options?: DeviceOptions) => Promise<SignedInDevice>;
  /** Closes the app on every open device, and fails if one had an uncaught error. */
  closeDevices: () => Promise<void>;
}

/** A string is the display name of a new user. */
export async function resolveUser(backend: BackendContext, userOrName: string | SeededUser) {
  if (typeof userOrName !== 'string') return userOrName;
  return createUser(backend, { displayName: userOrName });
}

/** A reused page keeps the compiled bundle, so the app starts in a third of the time. */
export function createDevicePool(browser: Browser, backend: BackendContext): DevicePool {
  const idlePages: Record<Language, DevicePage[]> = { en: [], ms: [], zh: [], id: [] };
  const openPages: DevicePage[] = [];
  const uncaughtErrors: string[] = [];

  async function addPage(language: Language) {
    const devicePage = await createDevicePage(browser, language);
    devicePage.page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    return devicePage;
  }

  async function openDevice({ language = 'en', ...options }: DeviceOptions = {}) {
    const devicePage = idlePages[language].pop() ?? (await addPage(language));
    openPages.push(devicePage);
    return launchApp(devicePage.page, { language, ...options });
  }

  async function signInAs(userOrName: string | SeededUser, options: DeviceOptions = {}) {
    const user = await resolveUser(backend, userOrName);
    await backend.firestore
      .doc(`users/${user.userId}`)
      .update({ language: options.language ?? 'en' });
    const device = await openDevice(options);
    await signIn(device, backend, user.phone);
    return { ...device, user };
  }

  async function closeDevices() {
    for (const devicePage of openPages.splice(0)) {
      await devicePage.resetPage();
      idlePages[devicePage.language].push(devicePage);
    }
    expect(uncaughtErrors.splice(0)).toEqual([]);
  }

  return { openDevice, signInAs, closeDevices };
}
