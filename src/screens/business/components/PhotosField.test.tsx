import { act, screen } from '@testing-library/react-native';
import { openEditor, pressButton } from '@tests/support/business-editor';
import { advanceTime } from '@tests/support/render-app';

test('adds each uploaded photo to the draft', async () => {
  const { client } = await openEditor();
  client.device.filePicker.selectFiles({ kind: 'image' }, { kind: 'image' });

  await pressButton('Add photos');
  await pressButton(/Choose from gallery/);

  expect(await screen.findByText('Photos · 2 of 10')).toBeOnTheScreen();
});

test('moves the chosen cover to the front', async () => {
  const { getDraft } = await openEditor('draft', { photoPaths: ['first', 'second', 'third'] });

  await pressButton('Photo 3 of 3');
  await pressButton(/Use as cover/);

  expect(getDraft().photoPaths).toEqual(['third', 'first', 'second']);
});

test('offers no eleventh photo', async () => {
  await openEditor('draft', { photoPaths: [...'abcdefghij'] });

  expect(screen.queryByLabelText('Add photos')).toBeNull();
});

test('continues after a failed upload and offers to repeat it', async () => {
  const { client } = await openEditor();
  client.device.filePicker.selectFiles({ kind: 'image' }, { kind: 'image' });
  client.connection.injectFaults('createUpload', 'request-lost');
  await pressButton('Add photos');
  await pressButton(/Choose from gallery/);
  await screen.findByText('Photos · 1 of 10');

  await pressButton('Try again');

  expect(await screen.findByText('Photos · 2 of 10')).toBeOnTheScreen();
});

test('drops an upload that finishes after the edits were discarded', async () => {
  const { client, getDraft } = await openEditor();
  const { business, photos } = client.session;
  let finishUpload;
  jest
    .spyOn(photos, 'uploadPhoto')
    .mockImplementation(() => new Promise((resolve) => (finishUpload = resolve)));
  client.device.filePicker.selectFiles({ kind: 'image' });
  await pressButton('Add photos');
  await pressButton(/Choose from gallery/);

  act(business.discardEdits);
  finishUpload('late-photo');
  await advanceTime();

  expect(getDraft().photoPaths).toEqual([]);
});
