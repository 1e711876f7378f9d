import { AppError } from '@domain/errors';
import { when } from '@legendapp/state';
import { createBusinessFixture } from '@tests/support/business-fixture';
import { waitUntil } from '@tests/support/wait-until';

import { computeBackoffMs } from '@/lib/tasks/backoff';

async function createQueueFixture() {
  const { client, server } = await createBusinessFixture('draft');
  // A restart replaces the session, so each helper reads the current one.
  const getQueue = () => client.session.business.photoQueue;
  return {
    client,
    server,
    getQueue,
    listDraftPaths: () => client.session.business.getDraft().photoPaths,
    waitUntilIdle: () =>
      when(() =>
        getQueue()
          .listPhotos()
          .every(({ errorCode }) => errorCode !== null),
      ),
    async enqueuePhoto() {
      await getQueue().enqueuePhoto(client.device.filePicker.createFile({ kind: 'image' }));
      return getQueue().listPhotos().at(-1)!.objectPath;
    },
  };
}

afterEach(() => jest.useRealTimers());

test('adds uploaded photos to the draft in the order of selection', async () => {
  const { enqueuePhoto, waitUntilIdle, listDraftPaths } = await createQueueFixture();

  const objectPaths = [await enqueuePhoto(), await enqueuePhoto()];
  await waitUntilIdle();

  expect(listDraftPaths()).toEqual(objectPaths);
});

test('discarding the edits cancels the photos that are still being imported', async () => {
  const { client, getQueue } = await createQueueFixture();
  const files = [1, 2].map(() => client.device.filePicker.createFile({ kind: 'image' }));
  const imports = files.map(getQueue().enqueuePhoto);

  client.session.business.discardEdits();
  await Promise.all(imports);

  expect(client.session.business.getPhotoCount()).toBe(0);
});

describe('an upload that an offline restart interrupted', () => {
  async function createInterruptedFixture() {
    const fixture = await createQueueFixture();
    const { client, enqueuePhoto } = fixture;
    client.device.fileStorage.transferMode = 'stall';
    const objectPath = await enqueuePhoto();
    await waitUntil(() => expect(client.connection.listRequests('createUpload')).toHaveLength(1));
    client.device.connectivity.setOnline(false);
    await client.restart();
    return { ...fixture, objectPath };
  }

  test('stays in the queue', async () => {
    const { getQueue, objectPath } = await createInterruptedFixture();

    expect(getQueue().listPhotos()).toMatchObject([{ objectPath }]);
  });

  test('resumes when the connection returns', async () => {
    const { client, objectPath, waitUntilIdle, listDraftPaths } = await createInterruptedFixture();
    client.device.fileStorage.transferMode = 'complete';

    client.device.connectivity.setOnline(true);
    await waitUntilIdle();

    expect(listDraftPaths()).toEqual([objectPath]);
  });
});

test('uploads a photo that was selected offline when the connection returns', async () => {
  const { client, enqueuePhoto, listDraftPaths } = await createQueueFixture();
  jest.useFakeTimers();
  client.device.connectivity.setOnline(false);
  const objectPath = await enqueuePhoto();
  await jest.advanceTimersByTimeAsync(0);

  client.device.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listDraftPaths()).toEqual([objectPath]);
});

test('retries after a backoff delay when a response is lost', async () => {
  const { client, enqueuePhoto, listDraftPaths } = await createQueueFixture();
  jest.useFakeTimers();
  client.connection.injectFaults('completeUpload', 'response-lost');

  const objectPath = await enqueuePhoto();
  await jest.advanceTimersByTimeAsync(computeBackoffMs(0));

  expect(listDraftPaths()).toEqual([objectPath]);
});

test('continues with the next photo after one is refused', async () => {
  const { server, enqueuePhoto, waitUntilIdle, listDraftPaths } = await createQueueFixture();
  jest
    .spyOn(server.callables, 'createUpload')
    .mockRejectedValueOnce(new AppError('rate-limited', 'The upload quota is exhausted'));

  await enqueuePhoto();
  const secondPath = await enqueuePhoto();
  await waitUntilIdle();

  expect(listDraftPaths()).toEqual([secondPath]);
});

test('marks a photo as failed when the system has evicted its file', async () => {
  const { client, getQueue, enqueuePhoto, waitUntilIdle } = await createQueueFixture();
  client.device.connectivity.setOnline(false);
  await enqueuePhoto();
  await client.device.fileStorage.removeDirectory({ area: 'cache', path: client.session.userId });

  await client.restart();
  await waitUntilIdle();

  expect(getQueue().listPhotos()).toMatchObject([{ errorCode: 'file-unreadable' }]);
});

test('counts a queued photo as an unsaved edit', async () => {
  const { client, enqueuePhoto } = await createQueueFixture();
  client.device.connectivity.setOnline(false);

  await enqueuePhoto();

  expect(client.session.business.hasUnsavedEdits()).toBe(true);
});

test('ignores an upload that finishes after the edits were discarded', async () => {
  const { client, server, enqueuePhoto, listDraftPaths } = await createQueueFixture();
  jest.useFakeTimers();
  server.callables.completeUpload = () => client.session.business.discardEdits();

  await enqueuePhoto();
  await jest.advanceTimersByTimeAsync(0);

  expect(client.connection.listRequests('completeUpload')).toHaveLength(1);
  expect(listDraftPaths()).toEqual([]);
});

test('deletes the local files of a cancelled upload', async () => {
  const { client, getQueue, enqueuePhoto } = await createQueueFixture();
  client.device.connectivity.setOnline(false);
  const objectPath = await enqueuePhoto();

  getQueue().cancelUpload(objectPath);

  expect(client.device.fileStorage.listUris('file:///cache/')).toEqual([]);
});
