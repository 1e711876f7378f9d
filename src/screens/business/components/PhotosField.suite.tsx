import { AppError } from '@domain/errors';
import { act, screen } from '@testing-library/react-native';
import { openEditor } from '@tests/support/business-editor';
import type { FakeClient } from '@tests/support/fake-client';
import { pressControl } from '@tests/support/press-control';
import { advanceTime } from '@tests/support/render-app';
import { router } from 'expo-router';

async function addPhotos(client: FakeClient, photoCount: number) {
  client.device.filePicker.selectFiles(...Array(photoCount).fill({ kind: 'image' }));
  await pressControl('Add photos');
  await pressControl(/Choose from gallery/);
}

test('counts each added photo', async () => {
  const { client } = await openEditor();

  await addPhotos(client, 2);

  expect(screen.getByText('Photos · 2 of 10')).toBeOnTheScreen();
});

test('imports the other photos when one is unreadable', async () => {
  const { client, getDraft } = await openEditor();
  jest
    .spyOn(client.device.imageEncoder, 'encodeImage')
    .mockRejectedValueOnce(new Error('The image is corrupt'));

  await addPhotos(client, 2);

  expect(getDraft().photoPaths).toHaveLength(1);
});

test('moves the chosen cover to the front', async () => {
  const { getDraft } = await openEditor('draft', { photoPaths: ['first', 'second', 'third'] });

  await pressControl('Photo 3 of 3');
  await pressControl(/Use as cover/);

  expect(getDraft().photoPaths).toEqual(['third', 'first', 'second']);
});

test('offers no eleventh photo', async () => {
  await openEditor('draft', { photoPaths: [...'abcdefghij'] });

  expect(screen.queryByLabelText('Add photos')).toBeNull();
});

describe('a photo that is still uploading', () => {
  async function startStalledUpload() {
    const fixture = await openEditor('draft');
    fixture.client.device.fileStorage.transferMode = 'stall';
    await addPhotos(fixture.client, 1);
    return fixture;
  }

  test('disables Publish', async () => {
    await startStalledUpload();

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('is in the editor when the user leaves and returns', async () => {
    await startStalledUpload();
    await pressControl('Back');
    await pressControl(/Finish later/);

    act(() => router.navigate('/business'));
    await advanceTime();

    expect(screen.getByRole('button', { name: /Photo 1 of 1, Uploading/ })).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await startStalledUpload();

    await pressControl(/Photo 1 of 1/);
    await pressControl(/Remove photo/);

    expect(screen.getByText('Photos · 0 of 10')).toBeOnTheScreen();
  });
});

test('repeats a refused upload on request', async () => {
  const { client, server, getDraft } = await openEditor();
  jest
    .spyOn(server.callables, 'createUpload')
    .mockRejectedValueOnce(new AppError('rate-limited', 'The upload quota is exhausted'));
  await addPhotos(client, 1);
  await screen.findByText(/A photo wasn’t uploaded. Too many requests/);

  await pressControl(/Photo 1 of 1/);
  await pressControl(/Try again/);

  expect(getDraft().photoPaths).toHaveLength(1);
});

test('a refused upload disables Publish', async () => {
  const { client, server } = await openEditor('draft');
  jest
    .spyOn(server.callables, 'createUpload')
    .mockRejectedValueOnce(new AppError('rate-limited', 'The upload quota is exhausted'));

  await addPhotos(client, 1);
  await screen.findByText(/A photo wasn’t uploaded/);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
