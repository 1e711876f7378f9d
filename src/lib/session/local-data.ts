import type { DeviceServices } from '@/platform/services';

import { createLocalMedia } from '../media/local-media';
import { createPrefixedStorage, type PrefixedStorage } from '../storage/prefixed-storage';

export function createUserStorage(device: DeviceServices, userId: string): PrefixedStorage {
  return createPrefixedStorage(device.storage, `users/${userId}/`);
}

/** Deletes all that the device stores for a user whose session is closed. Safe to repeat. */
export async function deleteLocalData(device: DeviceServices, userId: string): Promise<void> {
  const userStorage = createUserStorage(device, userId);
  userStorage.getAllKeys().forEach(userStorage.remove);
  await createLocalMedia({ userId, device }).removeAllFiles();
  await device.databaseFiles.remove(userId);
}
