import { addressBook } from './address-book/address-book.adapter';
import { appearance } from './appearance/appearance.adapter';
import { createCallAudio } from './call-audio/call-audio.adapter';
import { createConnectivity } from './connectivity/connectivity.adapter';
import { consoleCrashReporter } from './crash-reporter/crash-reporter.adapter';
import { cryptography } from './cryptography/cryptography.adapter';
import { createEncryptedDatabaseFiles } from './database/database.adapter';
import { DatePicker } from './date-picker/date-picker.adapter';
import { createFilePicker } from './file-picker/file-picker.adapter';
import { fileStorage } from './file-storage/file-storage.adapter';
import { fileViewer } from './file-viewer/file-viewer.adapter';
import type { FirebaseConfig } from './firebase/firebase';
import { createFirebaseClient } from './firebase/firebase.adapter';
import { createImageEncoder } from './image-encoder/image-encoder.adapter';
import { createEncryptedStorage } from './key-value/key-value.adapter';
import { lifecycle } from './lifecycle/lifecycle.adapter';
import { readDeviceLocale } from './locale/locale.adapter';
import { location } from './location/location.adapter';
import { map } from './map/map.adapter';
import { notifications } from './notifications/notifications.adapter';
import type { AppServices, ExternalLinks } from './services';
import { loadStorageKeys } from './storage-keys/storage-keys.adapter';
import { TimePicker } from './time-picker/time-picker.adapter';
import { webRtc } from './webrtc/webrtc.adapter';

export interface PhoneConfig {
  firebase: FirebaseConfig;
  links: ExternalLinks;
}

export function createPhoneServices(config: PhoneConfig): AppServices {
  const storageKeys = loadStorageKeys();
  const storage = createEncryptedStorage(storageKeys, consoleCrashReporter);
  return {
    callAudio: createCallAudio(consoleCrashReporter),
    addressBook,
    appearance,
    connectivity: createConnectivity(),
    crashReporter: consoleCrashReporter,
    cryptography,
    databaseFiles: createEncryptedDatabaseFiles(storageKeys),
    filePicker: createFilePicker(fileStorage),
    fileStorage,
    fileViewer,
    DatePicker,
    TimePicker,
    firebase: createFirebaseClient(config.firebase, storage),
    imageEncoder: createImageEncoder(fileStorage),
    lifecycle,
    links: config.links,
    locale: readDeviceLocale(),
    location,
    map,
    notifications,
    storage,
    webRtc,
  };
}
