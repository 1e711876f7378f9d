import { getObjectPath, mediaCallables } from '@domain/media';

function createUrls(action: 'upload' | 'download', objectPath: string) {
  const original = `fake://${action}/${objectPath}`;
  return { original, thumbnail: `${original}-thumbnail` };
}

export function createFakeMediaService() {
  const verifiedPaths = new Set<string>();
  return {
    verifiedPaths,
    callables: {
      createUpload(input: unknown, userId: string) {
        const { purpose, attachmentId } = mediaCallables.createUpload.input.parse(input);
        const objectPath = getObjectPath(purpose, userId, attachmentId);
        return {
          uploadUrls: verifiedPaths.has(objectPath) ? {} : createUrls('upload', objectPath),
        };
      },
      completeUpload: ({ objectPath }: { objectPath: string }) =>
        void verifiedPaths.add(objectPath),
      removeUpload: ({ objectPath }: { objectPath: string }) =>
        void verifiedPaths.delete(objectPath),
      getDownloadUrls(input: unknown) {
        const { objectPaths } = mediaCallables.getDownloadUrls.input.parse(input);
        const entries = objectPaths
          .filter((objectPath) => verifiedPaths.has(objectPath))
          .map((objectPath) => [objectPath, createUrls('download', objectPath)]);
        return { urlsByPath: Object.fromEntries(entries) };
      },
    },
  };
}
