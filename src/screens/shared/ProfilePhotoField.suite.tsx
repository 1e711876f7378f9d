import { screen } from '@testing-library/react-native';
import { createFakeClient } from '@tests/support/fake-client';
import { createFakeServer } from '@tests/support/fake-server';
import { pressControl } from '@tests/support/press-control';
import { renderApp } from '@tests/support/render-app';

async function renderProfileSetup() {
  const server = createFakeServer();
  const user = server.createUser(null);
  const client = await createFakeClient(server, user);
  client.device.filePicker.selectFiles({ kind: 'image' });
  await renderApp(client, '/profile-setup');
  return { server, client, getPhotoPath: () => server.accounts.getDocument(user.userId).photoPath };
}

test('saves the path of the uploaded photo', async () => {
  const { server, getPhotoPath } = await renderProfileSetup();

  await pressControl('Add photo');
  await pressControl('Choose from gallery');

  expect([...server.media.verifiedPaths]).toEqual([getPhotoPath()]);
});

test('removes the photo', async () => {
  const { getPhotoPath } = await renderProfileSetup();
  await pressControl('Add photo');
  await pressControl('Take a photo');

  await pressControl('Change photo');
  await pressControl('Remove photo');

  expect(getPhotoPath()).toBeNull();
});

test('reports an unreachable store', async () => {
  const { client } = await renderProfileSetup();
  client.device.fileStorage.transferMode = 'fail';

  await pressControl('Add photo');
  await pressControl('Choose from gallery');

  expect(screen.getByText(/Can’t reach Dekat/)).toBeOnTheScreen();
});
