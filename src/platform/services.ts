import type { Connectivity } from './connectivity/connectivity';
import type { CrashReporter } from './crash-reporter/crash-reporter';
import type { Cryptography } from './cryptography/cryptography';
import type { DatabaseFiles } from './database/database';
import type { FirebaseClient } from './firebase/firebase';
import type { KeyValueStorage } from './key-value/key-value';
import type { AppLifecycle } from './lifecycle/lifecycle';
import type { DeviceLocale } from './locale/locale';
import type { LocationService } from './location/location';
import type { MapService } from './map/map';
import type { NotificationService } from './notifications/notifications';

export interface ExternalLinks {
  termsUrl: string;
  privacyUrl: string;
  supportUrl: string;
}

export interface DeviceServices {
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  databaseFiles: DatabaseFiles;
  lifecycle: AppLifecycle;
  links: ExternalLinks;
  locale: DeviceLocale;
  location: LocationService;
  map: MapService;
  notifications: NotificationService;
  storage: KeyValueStorage;
}

/** Everything that differs between a phone, the preview and a test. An entry builds it. */
export interface AppServices extends DeviceServices {
  firebase: FirebaseClient;
}
