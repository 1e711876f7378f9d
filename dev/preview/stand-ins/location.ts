import type { Coordinates } from '@domain/geo';

import type { LocationService } from '@/platform/location/location';

import { PETALING_JAYA } from '../../seed/locations';
import { readPreviewSetting } from './preview-settings';

function readLocation(): Coordinates | 'denied' | 'unavailable' {
  return readPreviewSetting('location', PETALING_JAYA);
}

export const location: LocationService = {
  hasPermission: async () => readLocation() !== 'denied',
  requestPermission: async () => readLocation() !== 'denied',
  async getCurrentPosition() {
    const position = readLocation();
    if (typeof position === 'string') throw new Error(`preview.location is "${position}"`);
    return { ...position };
  },
  getLastKnownPosition: async () => null,
};
