import type { KeyValueStorage } from '@/platform/key-value/key-value';

export interface PrefixedStorage extends KeyValueStorage {
  /** Makes `set` do nothing, so that a response that arrives after sign-out stores no data. */
  disableWrites: () => void;
}

/** Returns a view of the keys of `storage` that start with `prefix`. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): PrefixedStorage {
  let isWritable = true;
  return {
    disableWrites() {
      isWritable = false;
    },
    getString: (key) => storage.getString(prefix + key),
    set(key, value) {
      if (isWritable) storage.set(prefix + key, value);
    },
    remove: (key) => storage.remove(prefix + key),
    getAllKeys: () =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
