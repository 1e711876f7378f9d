import { AppError } from '@domain/errors';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage, StorageDirectory } from './file-storage';

const PARTIAL_DIRECTORY_NAME = 'partial';
/** The cache subdirectories to which the Expo modules write their output. */
const MODULE_DIRECTORY_NAMES = [
  'Audio',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];
const RETRYABLE_CLIENT_STATUSES = [408, 429];

function resolveDirectory({ area, path }: StorageDirectory): Directory {
  return new Directory(area === 'cache' ? Paths.cache : Paths.document, 'media', path);
}

/** Writes a temporary file and then moves it, so that `findFile` never returns a partial one. */
async function writeAtomically(
  storageDirectory: StorageDirectory,
  fileName: string,
  writeFile: (temporaryFile: File) => Promise<unknown>,
): Promise<string> {
  const partialDirectory = new Directory(Paths.cache, PARTIAL_DIRECTORY_NAME);
  partialDirectory.create({ idempotent: true });
  const temporaryFile = new File(partialDirectory, randomUUID());
  try {
    await writeFile(temporaryFile);
    const directory = resolveDirectory(storageDirectory);
    directory.create({ intermediates: true, idempotent: true });
    const destination = new File(directory, fileName);
    await temporaryFile.move(destination, { overwrite: true });
    return destination.uri;
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
}

export const fileStorage: FileStorage = {
  async findFile(storageDirectory) {
    const directory = resolveDirectory(storageDirectory);
    return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
  },

  // The native getter returns null for an unreadable file, although its type is number.
  getSize: async (uri) => new File(uri).size ?? 0,

  async copyFile(sourceUri, directory, fileName) {
    await writeAtomically(directory, fileName, (file) => new File(sourceUri).copy(file));
  },

  downloadFile: (url, directory, fileName, { signal, onProgress }) =>
    writeAtomically(directory, fileName, (file) =>
      File.downloadFileAsync(url, file, {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }),
    ),

  async uploadFile(uri, url, mime, { signal, onProgress }) {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': mime },
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    if (status >= 200 && status < 300) return;
    const message = `Upload failed with status ${status}`;
    const isRetryable = status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
    throw isRetryable ? new Error(message) : new AppError('permission-denied', message);
  },

  async removeDirectory(storageDirectory) {
    const directory = resolveDirectory(storageDirectory);
    if (directory.exists) directory.delete();
  },

  async removeTemporaryFile(uri) {
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async removeAllTemporaryFiles() {
    for (const name of [PARTIAL_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
