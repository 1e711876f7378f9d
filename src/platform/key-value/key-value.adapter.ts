import { createMMKV } from 'react-native-mmkv';

import type { StorageKeys } from '../storage-keys/storage-keys.adapter';
import type { KeyValueStorage } from './key-value';

export function createEncryptedStorage({ keyId, keyValueKey }: StorageKeys): KeyValueStorage {
  return createMMKV({ id: keyId, encryptionKey: keyValueKey, encryptionType: 'AES-256' });
}
