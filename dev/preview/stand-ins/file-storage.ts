import type {
  FileStorage,
  StorageDirectory,
  TransferOptions,
} from '@/platform/file-storage/file-storage';

// The Cache API keeps the files across a reload.
const openCache = (): Promise<Cache> => caches.open('media');
const getCacheKey = ({ area, path }: StorageDirectory): string => `/${area}/${path}/`;
const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

async function storeBlob(directory: StorageDirectory, blob: Blob): Promise<void> {
  await (await openCache()).put(getCacheKey(directory), new Response(blob));
}

/** Sends a PUT if there is a `body`, and else a GET. fetch does not report upload progress. */
function transferBlob(url: string, body: Blob | null, options: TransferOptions): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    (body ? request.upload : request).onprogress = ({ loaded }) => options.onProgress(loaded);
    request.onloadend = () => {
      if (request.status === 200) resolve(request.response as Blob);
      else reject(new Error(`Transfer failed with status ${request.status}`));
    };
    options.signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const fileStorage: FileStorage = {
  async findFile(directory) {
    const response = await (await openCache()).match(getCacheKey(directory));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  getSize: async (uri) => (await readBlob(uri)).size,
  copyFile: async (sourceUri, directory) => storeBlob(directory, await readBlob(sourceUri)),
  async downloadFile(url, directory, _fileName, options) {
    const blob = await transferBlob(url, null, options);
    await storeBlob(directory, blob);
    return URL.createObjectURL(blob);
  },
  async uploadFile(uri, url, mime, options) {
    await transferBlob(url, new Blob([await readBlob(uri)], { type: mime }), options);
  },
  async removeDirectory(directory) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (request.url.includes(getCacheKey(directory))) await cache.delete(request);
    }
  },
  removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  // Temporary files are object URLs, which end with the page.
  removeAllTemporaryFiles: async () => {},
};
