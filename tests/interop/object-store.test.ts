import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getObjectPath } from '@domain/media';
import { waitUntil } from '@tests/support/wait-until';

import { type ObjectStoreServer, startFakeServer, startSeaweedFs } from './object-store-servers';

const TTL_SECONDS = 60;
const CONTENT = randomBytes(1000);
const METADATA = { mime: 'application/pdf', sizeBytes: CONTENT.length };

const createKey = () => getObjectPath('message', 'owner', randomUUID());

function putContent(url: string, body = CONTENT, mime = METADATA.mime) {
  return fetch(url, { method: 'PUT', headers: { 'content-type': mime }, body });
}

describe.each([
  ['the on-disk fake', startFakeServer],
  ['SeaweedFS', startSeaweedFs],
])('ObjectStore on %s', (_name, startServer) => {
  let dataDirectory: string;
  let server: ObjectStoreServer;
  let key: string;

  const createUploadUrl = (metadata = METADATA) =>
    server.store.createUploadUrl(key, metadata, TTL_SECONDS);
  const createDownloadUrl = (ttlSeconds = TTL_SECONDS) =>
    server.store.createDownloadUrl(key, ttlSeconds);
  const storeObject = async () => putContent(await createUploadUrl());

  beforeAll(async () => {
    dataDirectory = await mkdtemp(join(tmpdir(), 'dekat-interop-'));
    server = await startServer(dataDirectory);
  });

  beforeEach(() => {
    key = createKey();
  });

  afterAll(async () => {
    await server?.stopServer();
    await rm(dataDirectory, { recursive: true });
  });

  test('serves the uploaded bytes', async () => {
    await storeObject();

    const response = await fetch(await createDownloadUrl());

    expect(Buffer.from(await response.arrayBuffer())).toEqual(CONTENT);
  });

  test('reports the type and the size of an object', async () => {
    await storeObject();

    expect(await server.store.getMetadata(key)).toEqual(METADATA);
  });

  test('reports the uncompressed size of a text object', async () => {
    const metadata = { mime: 'text/plain', sizeBytes: 100_000 };
    await putContent(await createUploadUrl(metadata), Buffer.alloc(100_000, 'a'), metadata.mime);

    expect(await server.store.getMetadata(key)).toEqual(metadata);
  });

  test('reports null for a missing object', async () => {
    expect(await server.store.getMetadata(key)).toBeNull();
  });

  test.each([
    ['a larger body', randomBytes(CONTENT.length + 1), METADATA.mime],
    ['a smaller body', randomBytes(CONTENT.length - 1), METADATA.mime],
    ['a different type', CONTENT, 'text/html'],
  ])('refuses an upload with %s than declared', async (_description, body, mime) => {
    const response = await putContent(await createUploadUrl(), body, mime);

    expect(response.status).toBe(403);
  });

  test('accepts a repeated upload', async () => {
    await storeObject();

    expect((await storeObject()).status).toBe(200);
  });

  test('refuses an upload to a download URL', async () => {
    expect((await putContent(await createDownloadUrl())).status).toBe(403);
  });

  test("refuses a download with another key's signature", async () => {
    await storeObject();
    const otherKey = createKey();
    const otherUrl = await server.store.createDownloadUrl(otherKey, TTL_SECONDS);

    expect((await fetch(otherUrl.replace(otherKey, key))).status).toBe(403);
  });

  test('refuses a download without a signature', async () => {
    await storeObject();
    const [unsignedUrl] = (await createDownloadUrl()).split('?');

    expect((await fetch(unsignedUrl)).status).toBe(403);
  });

  test('refuses a download after the URL expires', async () => {
    await storeObject();
    const url = await createDownloadUrl(1);

    await waitUntil(async () => expect((await fetch(url)).status).toBe(403));
  });

  test('removes an object', async () => {
    await storeObject();

    await server.store.remove(key);

    expect((await fetch(await createDownloadUrl())).status).toBe(404);
  });

  test('succeeds in removing a missing object', async () => {
    await expect(server.store.remove(key)).resolves.toBeUndefined();
  });
});
