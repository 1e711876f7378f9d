import type { Coordinates } from '@domain/geo';
import * as Location from 'expo-location';

import type { LocationService } from './location';

function toCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationService = {
  async hasPermission() {
    return (await Location.getForegroundPermissionsAsync()).granted;
  },
  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },
  async getCurrentPosition({ canPrompt }) {
    return toCoordinates(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: canPrompt,
      }),
    );
  },
  async getLastKnownPosition() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toCoordinates(position);
  },
};
