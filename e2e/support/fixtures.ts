import type { Language } from '@domain/language';
import { expect, test as base } from '@playwright/test';

import { createEmulatorContext } from '../../dev/functions/emulator-context';
import { loadCategories } from '../../functions/src/directory/load-categories';
import type { BackendContext } from '../../functions/src/shared/context';
import { createDevicePool, type DevicePool } from './device-pool';

interface WorkerFixtures {
  backend: BackendContext;
  devicePool: DevicePool;
}

/** The devices that these open close when the test ends. */
interface TestFixtures extends Pick<DevicePool, 'openDevice' | 'signInAs'> {
  /** The language of each device and user. The screenshot projects vary it. */
  language: Language;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],

  backend: [
    async ({ browserName: _browserName }, provide) => {
      const backend = createEmulatorContext();
      await loadCategories(backend.firestore);
      await provide(backend);
    },
    { scope: 'worker' },
  ],

  devicePool: [
    ({ browser, backend }, provide) => provide(createDevicePool(browser, backend)),
    { scope: 'worker' },
  ],

  async openDevice({ devicePool, language }, provide) {
    await provide((options) => devicePool.openDevice({ language, ...options }));
    await devicePool.closeDevices();
  },

  async signInAs({ devicePool, language }, provide) {
    await provide((user, options) => devicePool.signInAs(user, { language, ...options }));
    await devicePool.closeDevices();
  },
});

/**
 * Runs the tests of the enclosing group in order, on the devices that `openDevices` opens. They must
 * not use the openDevice and signInAs fixtures, which close every device.
 */
export function shareDevices(openDevices: (fixtures: WorkerFixtures) => Promise<void>) {
  test.describe.configure({ mode: 'serial' });
  test.beforeAll(({ backend, devicePool }) => openDevices({ backend, devicePool }));
  test.afterAll(({ devicePool }) => devicePool.closeDevices());
}

export { expect };
