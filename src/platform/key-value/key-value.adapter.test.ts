import { createMMKV } from 'react-native-mmkv';

import { createEncryptedStorage } from './key-value.adapter';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

test('opens MMKV with the AES-256 key', () => {
  createEncryptedStorage({ keyId: 'id', keyValueKey: 'key' });

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'id',
    encryptionKey: 'key',
    encryptionType: 'AES-256',
  });
});

describe('on a full disk', () => {
  const DISK_ERROR = new Error('Failed to set value');

  function createFixture() {
    const mmkv = {
      getString: () => undefined,
      set: jest.fn(() => {
        throw DISK_ERROR;
      }),
    };
    jest.mocked(createMMKV).mockReturnValue(mmkv);
    const recordError = jest.fn();
    const storage = createEncryptedStorage({ keyId: 'id', keyValueKey: 'key' }, { recordError });
    storage.set('draft', 'H');
    storage.set('draft', 'Hi');
    return { mmkv, recordError, storage };
  }

  test('returns the value that it could not store', () => {
    expect(createFixture().storage.getString('draft')).toBe('Hi');
  });

  test('reports the failure once', () => {
    expect(createFixture().recordError.mock.calls).toEqual([[DISK_ERROR]]);
  });

  test('stores the value with the next write that succeeds', () => {
    const { mmkv, storage } = createFixture();
    mmkv.set.mockReset();

    storage.set('language', 'ms');

    expect(mmkv.set).toHaveBeenCalledWith('draft', 'Hi');
  });
});
