import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const SECURE_STORE_KEY = 'storageKeys';

// A call or a notification can run the app while the phone is locked.
const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export interface StorageKeys {
  /**
   * Part of each file name. A backup restores files but not these keys, so a restored phone
   * starts with new files and never opens one with the wrong key.
   */
  keyId: string;
  /** 256 bits in hexadecimal. */
  databaseKey: string;
  /** 32 ASCII characters, the longest key that MMKV accepts. */
  keyValueKey: string;
}

/** Returns this installation's encryption keys, and creates them on the first launch. */
export function loadStorageKeys(): StorageKeys {
  const storedKeys = SecureStore.getItem(SECURE_STORE_KEY, SECURE_STORE_OPTIONS);
  if (storedKeys !== null) return JSON.parse(storedKeys) as StorageKeys;

  const keys: StorageKeys = {
    keyId: createRandomHex(8),
    databaseKey: createRandomHex(32),
    keyValueKey: btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24)))),
  };
  SecureStore.setItem(SECURE_STORE_KEY, JSON.stringify(keys), SECURE_STORE_OPTIONS);
  return keys;
}

function createRandomHex(byteCount: number): string {
  const bytes = getRandomValues(new Uint8Array(byteCount));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
