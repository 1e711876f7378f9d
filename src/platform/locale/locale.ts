export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  /** An IANA time zone name. */
  timeZone: string;
  uses24HourClock: boolean;
}
