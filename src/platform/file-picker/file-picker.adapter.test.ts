import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { createFilePicker } from './file-picker.adapter';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const SIZE_ON_DISK = 5000;
const CANCELLED_RESULT = { canceled: true, assets: null };
const picker = createFilePicker({ getSize: async () => SIZE_ON_DISK });

test('converts a video whose name and size the picker omits', async () => {
  const asset = {
    uri: 'file:///cache/a.mov',
    type: 'video',
    width: 720,
    height: 0,
    duration: 2500,
  };
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ assets: [asset] });

  expect(await picker.captureWithCamera({ kind: 'video' })).toEqual([
    {
      kind: 'video',
      uri: asset.uri,
      fileName: 'a.mov',
      mime: null,
      sizeBytes: SIZE_ON_DISK,
      width: 720,
      height: null,
      durationSec: 2.5,
    },
  ]);
});

test('measures a document for which the picker reports size 0', async () => {
  const asset = { uri: 'file:///cache/a.pdf', name: '报价 (1).PDF', size: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });

  expect(await picker.pickDocuments()).toMatchObject([
    { fileName: asset.name, sizeBytes: SIZE_ON_DISK },
  ]);
});

test('resolves to no files if the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);

  expect(await picker.pickDocuments()).toEqual([]);
});

test.each([
  [
    { includesVideos: true, maxCount: 10 },
    { mediaTypes: ['images', 'videos'], allowsMultipleSelection: true, selectionLimit: 10 },
  ],
  [
    { includesVideos: false, maxCount: 1, isSquare: true },
    { mediaTypes: ['images'], allowsMultipleSelection: false, allowsEditing: true, aspect: [1, 1] },
  ],
])('opens the gallery for %j', async (options, expectedOptions) => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue(CANCELLED_RESULT);

  await picker.pickFromGallery(options);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining(expectedOptions),
  );
});
