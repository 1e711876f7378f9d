import { encodePng } from '@tests/support/fake-device/png';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { createImageEncoder } from './image-encoder.adapter';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OPTIONS = { maxEdge: 1600, quality: 0.8 };
const OUTPUT_URI = 'file:///cache/output';
const removeTemporaryFile = jest.fn();
const imageEncoder = createImageEncoder({ removeTemporaryFile });

function mockDecodedImage(width: number, height: number, { alpha = 255 } = {}) {
  const base64 = encodePng([[[0, 0, 0, alpha]]]);
  const saveAsync = jest.fn().mockResolvedValue({ uri: OUTPUT_URI, width, height, base64 });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

/** Like the iOS player, this one attaches its source some time after replaceAsync resolves. */
function mockVideoPlayer(frames: object[]) {
  let isLoaded = false;
  const player = {
    replaceAsync: async () => void setTimeout(() => (isLoaded = true)),
    generateThumbnailsAsync: async () => (isLoaded ? frames : []),
    release: jest.fn(),
  };
  jest.mocked(createVideoPlayer).mockReturnValue(player);
  return player;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [1600, 900, []],
])('resizes a %i × %i image with %j', async (width, height, expectedCalls) => {
  const { context } = mockDecodedImage(width, height);

  await imageEncoder.encodeImage('file:///a.heic', OPTIONS);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('re-encodes an image that needs no resizing', async () => {
  const { image } = mockDecodedImage(800, 600);

  await imageEncoder.encodeImage('file:///a.jpg', OPTIONS);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the decoded image when saving fails', async () => {
  const { image } = mockDecodedImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('The disk is full'));

  await expect(imageEncoder.encodeImage('file:///a.jpg', OPTIONS)).rejects.toThrow('disk is full');

  expect(image.release).toHaveBeenCalled();
});

describe('with mayHaveAlpha', () => {
  const LOGO_URI = 'file:///logo.png';
  const encodeLogo = () => imageEncoder.encodeImage(LOGO_URI, { ...OPTIONS, mayHaveAlpha: true });

  test.each([
    ['android', 0, expect.stringMatching(/^data:image\/bmp;/)],
    ['android', 255, LOGO_URI],
    ['ios', 0, LOGO_URI],
  ])(
    'on %s, an image with alpha %i is encoded from %s',
    async (platform, alpha, expectedSource) => {
      jest.replaceProperty(Platform, 'OS', platform);
      mockDecodedImage(100, 100, { alpha });

      await encodeLogo();

      expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(expectedSource);
    },
  );

  test('removes the file of the probe', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockDecodedImage(100, 100);

    await encodeLogo();

    expect(removeTemporaryFile.mock.calls).toEqual([[OUTPUT_URI]]);
  });
});

test('encodes the first frame of a video', async () => {
  const frame = { requestedTime: 0 };
  mockVideoPlayer([frame]);
  mockDecodedImage(480, 270);

  await imageEncoder.encodeVideoFrame('file:///a.mp4', OPTIONS);

  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(frame);
});

test('releases the player of a video without frames', async () => {
  const player = mockVideoPlayer([]);

  await expect(imageEncoder.encodeVideoFrame('file:///a.mp4', OPTIONS)).rejects.toThrow('no frame');

  expect(player.release).toHaveBeenCalled();
});
