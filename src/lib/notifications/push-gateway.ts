import type { DeviceToken } from '@domain/notification';

import type { DeviceServices } from '@/platform/services';

import type { Backend } from '../backend/backend';

// The key outlives the session, so that an offline sign-out can remove the token later.
const TOKEN_KEY = 'pushToken';

export interface PushGateway {
  /** Assigns the token to the signed-in account, in place of this device's previous token. */
  register: (deviceToken: DeviceToken) => Promise<void>;
  /** Needs no signed-in user. Does nothing once it has succeeded. */
  unregister: () => Promise<void>;
}

export function createPushGateway(
  { notifications, storage }: DeviceServices,
  backend: Backend,
): PushGateway {
  return {
    async register(deviceToken) {
      const previousToken = storage.getString(TOKEN_KEY);
      if (previousToken !== undefined && previousToken !== deviceToken.token) {
        await backend.callFunction('unregisterDeviceToken', { token: previousToken });
      }
      // This comes first, because the server can store the token although the request fails.
      storage.set(TOKEN_KEY, deviceToken.token);
      await backend.callFunction('registerDeviceToken', deviceToken);
    },

    async unregister() {
      const token = storage.getString(TOKEN_KEY);
      if (token === undefined) return;
      // Each of the two stops deliveries alone, so neither waits for the other.
      const [removal] = await Promise.allSettled([
        backend.callFunction('unregisterDeviceToken', { token }),
        notifications.revokeToken(),
      ]);
      if (removal.status === 'rejected') throw removal.reason;
      storage.remove(TOKEN_KEY);
    },
  };
}
