/** A directory in the app's private storage. The system may empty the "cache" area. */
export interface StorageDirectory {
  area: 'persistent' | 'cache';
  path: string;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

/** Keeps one file per directory. File content never passes through JavaScript. */
export interface FileStorage {
  /** Resolves to the URI of the file in `directory`, or to null if it has none. */
  findFile: (directory: StorageDirectory) => Promise<string | null>;
  /** Resolves to 0 if the file cannot be read. */
  getSize: (uri: string) => Promise<number>;
  copyFile: (sourceUri: string, directory: StorageDirectory, fileName: string) => Promise<void>;
  /** Resolves to the file's URI. A failed download leaves no file in `directory`. */
  downloadFile: (
    url: string,
    directory: StorageDirectory,
    fileName: string,
    options: TransferOptions,
  ) => Promise<string>;
  /** Sends the file as the body of a PUT. Rejects with an AppError if a retry cannot succeed. */
  uploadFile: (uri: string, url: string, mime: string, options: TransferOptions) => Promise<void>;
  /** Removes subdirectories too. Succeeds if `directory` does not exist. */
  removeDirectory: (directory: StorageDirectory) => Promise<void>;
  /** Removes the output of a picker or an encoder. Ignores a file outside the app's cache. */
  removeTemporaryFile: (uri: string) => Promise<void>;
  /** Removes the temporary and partial files that earlier launches left, and those of this one. */
  removeAllTemporaryFiles: () => Promise<void>;
}
