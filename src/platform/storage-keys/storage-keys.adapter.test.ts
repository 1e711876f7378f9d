import * as SecureStore from 'expo-secure-store';

import { loadStorageKeys } from './storage-keys.adapter';

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

beforeEach(() => {
  const values = new Map();
  jest.mocked(SecureStore.getItem).mockImplementation((key) => values.get(key) ?? null);
  jest.mocked(SecureStore.setItem).mockImplementation((key, value) => values.set(key, value));
});

test('creates a raw 256-bit key for SQLCipher', () => {
  expect(loadStorageKeys().databaseKey).toMatch(/^[0-9a-f]{64}$/);
});

test('creates a key of 32 ASCII characters for MMKV', () => {
  expect(loadStorageKeys().keyValueKey).toMatch(/^[A-Za-z0-9+/]{32}$/);
});

test('returns the same keys on the next launch', () => {
  expect(loadStorageKeys()).toEqual(loadStorageKeys());
});
