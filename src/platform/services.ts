import type { AddressBook } from './address-book/address-book';
import type { AppearanceService } from './appearance/appearance';
import type { CallAudio } from './call-audio/call-audio';
import type { Connectivity } from './connectivity/connectivity';
import type { CrashReporter } from './crash-reporter/crash-reporter';
import type { Cryptography } from './cryptography/cryptography';
import type { DatabaseFiles } from './database/database';
import type { DatePickerComponent } from './date-picker/date-picker';
import type { FilePicker } from './file-picker/file-picker';
import type { FileStorage } from './file-storage/file-storage';
import type { FileViewer } from './file-viewer/file-viewer';
import type { FirebaseClient } from './firebase/firebase';
import type { ImageEncoder } from './image-encoder/image-encoder';
import type { KeyValueStorage } from './key-value/key-value';
import type { AppLifecycle } from './lifecycle/lifecycle';
import type { DeviceLocale } from './locale/locale';
import type { LocationService } from './location/location';
import type { MapService } from './map/map';
import type { NotificationService } from './notifications/notifications';
import type { TimePickerComponent } from './time-picker/time-picker';
import type { WebRtc } from './webrtc/webrtc';

export interface ExternalLinks {
  termsUrl: string;
  privacyUrl: string;
  supportUrl: string;
  downloadUrl: string;
}

export interface DeviceServices {
  callAudio: CallAudio;
  addressBook: AddressBook;
  appearance: AppearanceService;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  databaseFiles: DatabaseFiles;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  fileViewer: FileViewer;
  imageEncoder: ImageEncoder;
  DatePicker: DatePickerComponent;
  TimePicker: TimePickerComponent;
  lifecycle: AppLifecycle;
  links: ExternalLinks;
  locale: DeviceLocale;
  location: LocationService;
  map: MapService;
  notifications: NotificationService;
  storage: KeyValueStorage;
  webRtc: WebRtc;
}

/** Everything that differs between a phone, the preview and a test. An entry builds it. */
export interface AppServices extends DeviceServices {
  firebase: FirebaseClient;
}
