import { getCalendars, getLocales } from 'expo-localization';

import { readDeviceLocale } from './locale.adapter';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([
    { languageTag: 'ms-MY', regionCode: 'MY' },
    { languageTag: 'en-GB', regionCode: 'GB' },
  ]);
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Asia/Kuching', uses24hourClock: false }]);
});

test('reads the first preferred locale', () => {
  expect(readDeviceLocale()).toMatchObject({ languageTag: 'ms-MY', regionCode: 'MY' });
});

test('reads the calendar settings', () => {
  expect(readDeviceLocale()).toMatchObject({ timeZone: 'Asia/Kuching', uses24HourClock: false });
});

test('uses defaults for calendar settings that the system omits', () => {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: null, uses24hourClock: null }]);

  expect(readDeviceLocale()).toMatchObject({ timeZone: 'UTC', uses24HourClock: true });
});
