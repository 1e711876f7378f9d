import type {
  NotificationPermission,
  NotificationService,
} from '@/platform/notifications/notifications';

import { createFakePushDelivery } from '../../fakes/push/push-delivery';
import { readPreviewSetting } from './preview-settings';
import { storage } from './storage';

async function readPermission(): Promise<NotificationPermission> {
  return readPreviewSetting<NotificationPermission>('notifications', 'granted');
}

export function createNotifications(): NotificationService {
  // The banner covers the header, so a browser under automation shows it only on request.
  const isBannerEnabled = readPreviewSetting('pushBanner', !navigator.webdriver);
  return {
    ...createFakePushDelivery(storage, { isBannerEnabled }),
    getPermission: readPermission,
    requestPermission: readPermission,
    configureChannels: async () => undefined,
    disableChannels: async () => undefined,
  };
}
