import { randomUUID } from 'node:crypto';

import { createFakeDevice } from '@tests/support/fake-device';

import { createFileImporter } from './import-file';
import { createLocalMedia } from './local-media';

test.each([
  ['image/png', true],
  [null, true],
  ['image/jpeg', false],
])('encodes an image of type %s with mayHaveAlpha=%s', async (mime, mayHaveAlpha) => {
  const device = createFakeDevice();
  const scope = { userId: 'user-1', device };
  const importFile = createFileImporter(scope, createLocalMedia(scope));
  const encodeImage = jest.spyOn(device.imageEncoder, 'encodeImage');
  const file = device.filePicker.createFile({ kind: 'image', mime });

  await importFile(file, `message/user-1/${randomUUID()}`);

  expect(encodeImage).toHaveBeenCalledWith(file.uri, expect.objectContaining({ mayHaveAlpha }));
});
