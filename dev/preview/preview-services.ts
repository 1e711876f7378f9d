import { consoleCrashReporter } from '@/platform/crash-reporter/crash-reporter.adapter';
import { cryptography } from '@/platform/cryptography/cryptography.adapter';
import { lifecycle } from '@/platform/lifecycle/lifecycle.adapter';
import { readDeviceLocale } from '@/platform/locale/locale.adapter';
import type { AppServices } from '@/platform/services';

import { DEV_APP_CONFIG } from '../app-config';
import { addressBook } from './stand-ins/address-book';
import { appearance } from './stand-ins/appearance';
import { callAudio } from './stand-ins/call-audio';
import { createConnectivity } from './stand-ins/connectivity';
import { databaseFiles } from './stand-ins/database';
import { DatePicker } from './stand-ins/date-picker';
import { filePicker } from './stand-ins/file-picker';
import { fileStorage } from './stand-ins/file-storage';
import { fileViewer } from './stand-ins/file-viewer';
import { createFirebaseClient } from './stand-ins/firebase';
import { imageEncoder } from './stand-ins/image-encoder';
import { location } from './stand-ins/location';
import { map } from './stand-ins/map/map';
import { createNotifications } from './stand-ins/notifications';
import { storage } from './stand-ins/storage';
import { TimePicker } from './stand-ins/time-picker';
import { webRtc } from './stand-ins/webrtc';

export function createPreviewServices(): AppServices {
  return {
    callAudio,
    addressBook,
    appearance,
    connectivity: createConnectivity(),
    crashReporter: consoleCrashReporter,
    cryptography,
    databaseFiles,
    filePicker,
    fileStorage,
    fileViewer,
    DatePicker,
    TimePicker,
    firebase: createFirebaseClient(DEV_APP_CONFIG.firebase),
    imageEncoder,
    lifecycle,
    links: DEV_APP_CONFIG.links,
    // The region matches the stand-in's location.
    locale: { ...readDeviceLocale(), regionCode: 'MY' },
    location,
    map,
    notifications: createNotifications(),
    storage,
    webRtc,
  };
}
