import { createHash, randomUUID } from 'node:crypto';

import { PETALING_JAYA } from '../../../dev/seed/locations';
import { createFakeAddressBook } from './address-book';
import { createFakeAppearance } from './appearance';
import { createFakeCallAudio } from './call-audio';
import { createFakeDatabaseFiles } from './database-files';
import { createFakeMap } from './map';
import { createFakeMediaServices } from './media';
import { createFakeNotifications } from './notifications';
import { createObservableFlag } from './observable-flag';
import { createFakeWebRtc } from './webrtc';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeStorage() {
  const values = new Map<string, string>();
  return {
    getString: (key: string) => values.get(key),
    set: (key: string, value: string) => void values.set(key, value),
    remove: (key: string) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** DeviceServices with controls for tests. Its storage survives a restart of the app. */
export function createFakeDevice() {
  const onlineFlag = createObservableFlag(true);
  const foregroundFlag = createObservableFlag(true);
  const recordedErrors: unknown[] = [];
  return {
    callAudio: createFakeCallAudio(),
    addressBook: createFakeAddressBook(),
    appearance: createFakeAppearance(),
    connectivity: {
      isOnline: onlineFlag.getValue,
      setOnline: onlineFlag.setValue,
      subscribe: onlineFlag.subscribe,
    },
    crashReporter: {
      recordedErrors,
      recordError: (error: unknown) => void recordedErrors.push(error),
    },
    cryptography: {
      createUuid: (): string => randomUUID(),
      computeSha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    databaseFiles: createFakeDatabaseFiles(),
    ...createFakeMediaServices(),
    /** A host element name. A screen test finds the element and fires its "change" event. */
    DatePicker: 'DatePicker',
    TimePicker: 'TimePicker',
    lifecycle: {
      isForeground: foregroundFlag.getValue,
      setForeground: foregroundFlag.setValue,
      subscribe: foregroundFlag.subscribe,
    },
    links: {
      termsUrl: 'https://dekat.example/terms',
      privacyUrl: 'https://dekat.example/privacy',
      supportUrl: 'https://dekat.example/support',
      downloadUrl: 'https://dekat.example/download',
    },
    locale: {
      languageTag: 'en-MY',
      regionCode: 'MY',
      timeZone: 'Asia/Kuala_Lumpur',
      uses24HourClock: true,
    },
    location: {
      hasPermission: async () => true,
      requestPermission: async () => true,
      getCurrentPosition: async () => ({ ...PETALING_JAYA }),
      getLastKnownPosition: async () => null,
    },
    map: createFakeMap(),
    notifications: createFakeNotifications(),
    storage: createFakeStorage(),
    webRtc: createFakeWebRtc(),
  };
}
