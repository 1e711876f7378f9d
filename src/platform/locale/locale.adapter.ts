import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from './locale';

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? true,
  };
}
