// jest-expo replaces the native module with expo-file-system's own in-memory one.
import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

import { fileStorage } from './file-storage.adapter';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const SIGNED_URL = 'https://store.example/object';

const createDirectory = (area = 'persistent') => ({ area, path: `${randomUUID()}/original` });
const createOptions = () => ({ signal: new AbortController().signal, onProgress: jest.fn() });

function createFile(directory = Paths.cache) {
  const file = new File(directory, randomUUID());
  file.write('content');
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('finds a copied file', async () => {
  const directory = createDirectory();

  await fileStorage.copyFile(createFile().uri, directory, '报价 (1).PDF');

  expect(await new File(await fileStorage.findFile(directory)).text()).toBe('content');
});

test.each([
  ['persistent', Paths.document],
  ['cache', Paths.cache],
])('stores the %s area in its system directory', async (area, systemDirectory) => {
  const directory = createDirectory(area);

  await fileStorage.copyFile(createFile().uri, directory, 'a.pdf');

  expect(await fileStorage.findFile(directory)).toContain(systemDirectory.uri);
});

test('reports size 0 for a missing file', async () => {
  expect(await fileStorage.getSize(new File(Paths.cache, 'missing').uri)).toBe(0);
});

test('removes a directory with its subdirectories', async () => {
  const directory = { area: 'persistent', path: 'user/message/original' };
  await fileStorage.copyFile(createFile().uri, directory, 'a.pdf');

  await fileStorage.removeDirectory({ area: 'persistent', path: 'user' });

  expect(await fileStorage.findFile(directory)).toBeNull();
});

test('resolves to the URI of a downloaded file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => file.write('pdf'));

  const uri = await fileStorage.downloadFile(
    SIGNED_URL,
    createDirectory(),
    'a.pdf',
    createOptions(),
  );

  expect(await new File(uri).text()).toBe('pdf');
});

test('finds no file after an interrupted download', async () => {
  const directory = createDirectory();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('partial');
    throw new Error('Connection reset');
  });

  const download = fileStorage.downloadFile(SIGNED_URL, directory, 'a.pdf', createOptions());

  await expect(download).rejects.toThrow('Connection reset');
  expect(await fileStorage.findFile(directory)).toBeNull();
});

test('uploads a file as a cancellable PUT with its type', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200 });
  const options = createOptions();

  await fileStorage.uploadFile(createFile().uri, SIGNED_URL, 'video/mp4', options);

  const headers = { 'Content-Type': 'video/mp4' };
  expect(upload).toHaveBeenCalledWith(
    SIGNED_URL,
    expect.objectContaining({ httpMethod: 'PUT', headers, signal: options.signal }),
  );
});

test.each([
  [403, 'AppError'],
  [413, 'AppError'],
  [429, 'Error'],
  [503, 'Error'],
])('rejects upload status %i with an %s', async (status, name) => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status });

  const upload = fileStorage.uploadFile(createFile().uri, SIGNED_URL, 'video/mp4', createOptions());

  await expect(upload).rejects.toMatchObject({ name });
});

test.each(['partial', 'ImagePicker'])('removeAllTemporaryFiles empties %s', async (name) => {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  const file = createFile(directory);

  await fileStorage.removeAllTemporaryFiles();

  expect(file.exists).toBe(false);
});

test.each([
  ['removes a file in the cache', Paths.cache, false],
  ['keeps a file outside the cache', Paths.document, true],
])('removeTemporaryFile %s', async (_description, directory, isKept) => {
  const file = createFile(directory);

  await fileStorage.removeTemporaryFile(file.uri);

  expect(file.exists).toBe(isKept);
});
