import { consoleCrashReporter } from '@/platform/crash-reporter/crash-reporter.adapter';
import { cryptography } from '@/platform/cryptography/cryptography.adapter';
import { lifecycle } from '@/platform/lifecycle/lifecycle.adapter';
import { readDeviceLocale } from '@/platform/locale/locale.adapter';
import type { AppServices } from '@/platform/services';

import { DEV_APP_CONFIG } from '../app-config';
import { createConnectivity } from './stand-ins/connectivity';
import { databaseFiles } from './stand-ins/database';
import { createFirebaseClient } from './stand-ins/firebase';
import { location } from './stand-ins/location';
import { map } from './stand-ins/map/map';
import { createNotifications } from './stand-ins/notifications';
import { storage } from './stand-ins/storage';

export function createPreviewServices(): AppServices {
  return {
    connectivity: createConnectivity(),
    crashReporter: consoleCrashReporter,
    cryptography,
    databaseFiles,
    firebase: createFirebaseClient(DEV_APP_CONFIG.firebase),
    lifecycle,
    links: DEV_APP_CONFIG.links,
    // The region matches the stand-in's location.
    locale: { ...readDeviceLocale(), regionCode: 'MY' },
    location,
    map,
    notifications: createNotifications(),
    storage,
  };
}
