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
