import * as Location from 'expo-location';

import { location } from './location.adapter';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

test.each([true, false])('resolves to the permission result %s', async (granted) => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });

  expect(await location.requestPermission()).toBe(granted);
});

test('converts a position to coordinates', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: 3.1, longitude: 101.6 } });

  expect(await location.getCurrentPosition({ canPrompt: true })).toEqual({ lat: 3.1, lng: 101.6 });
});

test.each([true, false])("passes canPrompt=%s to Android's settings dialog", async (canPrompt) => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: {} });

  await location.getCurrentPosition({ canPrompt });

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: canPrompt }),
  );
});

test('resolves to null without a last known position', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);

  expect(await location.getLastKnownPosition()).toBeNull();
});
