import { createMMKV } from 'react-native-mmkv';

import type { CrashReporter } from '../crash-reporter/crash-reporter';
import type { StorageKeys } from '../storage-keys/storage-keys.adapter';
import type { KeyValueStorage } from './key-value';

/**
 * MMKV's `set` throws on a full disk, and an error in an event handler ends the app. A value that
 * could not be stored therefore stays in memory until a later write succeeds.
 */
export function createEncryptedStorage(
  { keyId, keyValueKey }: StorageKeys,
  crashReporter: CrashReporter,
): KeyValueStorage {
  const mmkv = createMMKV({ id: keyId, encryptionKey: keyValueKey, encryptionType: 'AES-256' });
  const unsavedValues = new Map<string, string>();

  return {
    getString: (key) => unsavedValues.get(key) ?? mmkv.getString(key),
    set(key, value) {
      const hasReportedFailure = unsavedValues.size > 0;
      unsavedValues.set(key, value);
      try {
        for (const [unsavedKey, unsavedValue] of unsavedValues) {
          mmkv.set(unsavedKey, unsavedValue);
          unsavedValues.delete(unsavedKey);
        }
      } catch (error) {
        if (!hasReportedFailure) crashReporter.recordError(error);
      }
    },
    remove(key) {
      unsavedValues.delete(key);
      mmkv.remove(key);
    },
    getAllKeys: () => [...new Set([...mmkv.getAllKeys(), ...unsavedValues.keys()])],
  };
}
