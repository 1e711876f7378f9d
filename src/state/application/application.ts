import type { Backend } from '@/lib/backend/backend';
import { deleteLocalData } from '@/lib/session/local-data';
import { createTaskScope } from '@/lib/tasks/task-scope';
import type { DeviceServices } from '@/platform/services';

import { type AuthStore, createAuthStore } from '../auth/auth.store';
import { createSignInStore, type SignInStore } from '../auth/sign-in.store';
import {
  createNotificationsStore,
  type NotificationsStore,
} from '../notifications/notifications.store';
import { createDialogStore, type DialogStore } from '../overlays/dialog.store';
import { createToastStore, type ToastStore } from '../overlays/toast.store';
import { createPreferencesStore, type PreferencesStore } from '../preferences/preferences.store';
import { createSession } from '../session/session';
import { createDeviceStatusStore, type DeviceStatusStore } from './device-status.store';

/** The state that exists with or without a signed-in user. */
export interface Application {
  device: DeviceServices;
  deviceStatus: DeviceStatusStore;
  preferences: PreferencesStore;
  auth: AuthStore;
  signIn: SignInStore;
  notifications: NotificationsStore;
  dialogs: DialogStore;
  toasts: ToastStore;
  /** Stops all background work and keeps the stored data. */
  dispose: () => Promise<void>;
}

export function createApplication(device: DeviceServices, backend: Backend): Application {
  const tasks = createTaskScope(device.crashReporter);
  const deviceStatus = createDeviceStatusStore(device, tasks);
  const preferences = createPreferencesStore(device, tasks);
  const auth = createAuthStore({
    storage: device.storage,
    authApi: backend.auth,
    tasks,
    deleteLocalData: (userId) => deleteLocalData(device, userId),
    createSession: (user, onRevoked) =>
      createSession({ user, onRevoked, device, backend, deviceStatus, preferences }),
  });

  tasks.onDispose(deviceStatus.onResume(() => tasks.run(backend.reconnect)));

  return {
    device,
    deviceStatus,
    preferences,
    auth,
    signIn: createSignInStore({ device, backend, auth, preferences }),
    notifications: createNotificationsStore({
      device,
      backend,
      tasks,
      auth,
      deviceStatus,
      preferences,
    }),
    dialogs: createDialogStore(),
    toasts: createToastStore(tasks),
    async dispose() {
      tasks.dispose();
      await auth.getSession()?.close();
    },
  };
}
