import type { Language } from '@domain/language';
import { expect, test as base } from '@playwright/test';

import { createEmulatorContext } from '../../dev/functions/emulator-context';
import { createUser, type SeededUser } from '../../dev/seed/factories';
import { loadCategories } from '../../functions/src/directory/load-categories';
import type { BackendContext } from '../../functions/src/shared/context';
import { type Device, type DeviceOptions, launchDevice } from './device';
import { signIn } from './sign-in';

export type SignedInDevice = Device & { user: SeededUser };

interface TestFixtures {
  /** The language of each device and user. The screenshot projects vary it. */
  language: Language;
  /** Opens the app, signed out, in a new browser context. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Signs in on a new device. A string is the display name of a new user. */
  signInAs: (user: string | SeededUser, options?: DeviceOptions) => Promise<SignedInDevice>;
}

export const test = base.extend<TestFixtures, { backend: BackendContext }>({
  language: ['en', { option: true }],

  backend: [
    async ({ browserName: _browserName }, provide) => {
      const backend = createEmulatorContext();
      await loadCategories(backend.firestore);
      await provide(backend);
    },
    { scope: 'worker' },
  ],

  async openDevice({ browser, language }, provide) {
    const devices: Device[] = [];
    await provide(async (options) => {
      const device = await launchDevice(browser, { language, ...options });
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.context.close()));
    expect(devices.flatMap((device) => device.uncaughtErrors)).toEqual([]);
  },

  async signInAs({ backend, openDevice, language }, provide) {
    await provide(async (userOrName, options) => {
      const user =
        typeof userOrName === 'string'
          ? await createUser(backend, { displayName: userOrName })
          : userOrName;
      await backend.firestore
        .doc(`users/${user.userId}`)
        .update({ language: options?.language ?? language });
      const device = await openDevice(options);
      await signIn(device, backend, user.phone);
      return { ...device, user };
    });
  },
});

export { expect };
