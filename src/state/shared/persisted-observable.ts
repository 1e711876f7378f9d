import { type Observable, observable } from '@legendapp/state';

import type { KeyValueStorage } from '@/platform/key-value/key-value';

/**
 * Creates an observable that starts with the JSON stored under `key` and stores each change.
 * Released builds have written these values, so an incompatible type needs a migration.
 */
export function createPersistedObservable<Value>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: Value,
): Observable<Value> {
  const storedJson = storage.getString(key);
  const value$ = observable<unknown>(
    storedJson === undefined ? defaultValue : JSON.parse(storedJson),
  );
  value$.onChange(({ value }) => storage.set(key, JSON.stringify(value)));
  return value$ as unknown as Observable<Value>;
}
