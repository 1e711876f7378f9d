import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createEncryptedDatabaseFiles } from './database.adapter';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function createFixture({ cipherVersionRow = { cipher_version: '4.7.0' } } = {}) {
  const connection = {
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
    getFirstAsync: async () => cipherVersionRow,
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  return { connection, files: createEncryptedDatabaseFiles({ keyId: 'id', databaseKey: 'abcd' }) };
}

test('sets the key before any other statement', async () => {
  const { connection, files } = createFixture();

  await files.open('user');

  expect(connection.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'abcd'"`);
});

test('refuses a build without SQLCipher', async () => {
  await expect(createFixture({ cipherVersionRow: null }).files.open('user')).rejects.toThrow(
    'useSQLCipher',
  );
});

test('removes the file that it opened', async () => {
  const { files } = createFixture();
  await files.open('user');

  await files.remove('user');

  expect(jest.mocked(deleteDatabaseAsync).mock.lastCall).toEqual(
    jest.mocked(openDatabaseAsync).mock.lastCall,
  );
});

test('closes a connection that it could not configure', async () => {
  const { connection, files } = createFixture({ cipherVersionRow: null });

  await files.open('user').catch(() => {});

  expect(connection.closeAsync).toHaveBeenCalled();
});
