import { UpstreamError } from '../shared/upstream-error';
import { createS3ObjectStore } from './object-store.gateway';

function createStore({ bucketUrl = 'https://s3.example/media/', secretAccessKey = 'secret' } = {}) {
  return createS3ObjectStore({
    bucketUrl: { name: 'S3_BUCKET_URL', value: () => bucketUrl },
    region: { name: 'S3_REGION', value: () => 'ap-southeast-1' },
    accessKeyId: { name: 'S3_ACCESS_KEY_ID', value: () => 'key' },
    secretAccessKey: { name: 'S3_SECRET_ACCESS_KEY', value: () => secretAccessKey },
  });
}

afterEach(() => jest.restoreAllMocks());

test('signs the type and the size of an upload', async () => {
  const url = await createStore().createUploadUrl('a/b', { mime: 'video/mp4', sizeBytes: 1 }, 60);

  expect(new URL(url).searchParams.get('X-Amz-SignedHeaders')).toBe(
    'content-length;content-type;host',
  );
});

test('ignores a trailing slash in the bucket URL', async () => {
  expect(new URL(await createStore().createDownloadUrl('a/b', 60)).pathname).toBe('/media/a/b');
});

test('names a parameter that is not set', async () => {
  const store = createStore({ secretAccessKey: '' });

  await expect(store.createDownloadUrl('a/b', 60)).rejects.toThrow(
    'S3_SECRET_ACCESS_KEY is not set',
  );
});

test('refuses a bucket URL without TLS', async () => {
  const store = createStore({ bucketUrl: 'http://s3.example/media' });

  await expect(store.createDownloadUrl('a/b', 60)).rejects.toThrow('must start with https://');
});

test('rejects with an UpstreamError if the store responds with 503', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 503 }));

  await expect(createStore().remove('a/b')).rejects.toThrow(UpstreamError);
});

test('rejects with an UpstreamError if the store is unreachable', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));

  await expect(createStore().getMetadata('a/b')).rejects.toThrow(UpstreamError);
});
