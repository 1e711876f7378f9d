import {
  NOTIFICATION_CATEGORIES,
  type NotificationData,
  notificationDataSchema,
} from '@domain/notification';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, NotificationService } from './notifications';

const RING_VIBRATION_PATTERN_MS = [0, 1000, 800, 1000, 800, 1000, 800, 1000];

/** expo-notifications posts a notification to this channel if its own channel does not exist. */
export const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function parseData({ request }: Notifications.Notification): NotificationData | undefined {
  return notificationDataSchema.safeParse(request.content.data).data;
}

export const notifications: NotificationService = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  async configureChannels(names) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync('message', {
      name: names.message,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
    await Notifications.setNotificationChannelAsync('incoming-call', {
      name: names['incoming-call'],
      importance: Notifications.AndroidImportance.MAX,
      audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
      vibrationPattern: RING_VIBRATION_PATTERN_MS,
      showBadge: false,
    });
  },

  // An app cannot raise a channel's importance again, but Android restores a deleted channel.
  async disableChannels(fallbackName) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
      name: fallbackName,
      importance: Notifications.AndroidImportance.NONE,
    });
    for (const channelId of NOTIFICATION_CATEGORIES) {
      await Notifications.deleteNotificationChannelAsync(channelId);
    }
  },

  async getToken() {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
  },

  revokeToken: () => Notifications.unregisterForNotificationsAsync(),

  subscribeToTokenChanges(listener) {
    let lastToken: unknown;
    // The module also emits after each getDevicePushTokenAsync, which a listener is likely to call.
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      if (data === lastToken) return;
      lastToken = data;
      listener();
    });
    return () => subscription.remove();
  },

  setForegroundFilter(shouldShow) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const data = parseData(notification);
        const isShown = data !== undefined && shouldShow(data);
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const data = parseData(notification);
      if (data) listener(data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    return () => subscription.remove();
  },

  async dismissDelivered(shouldDismiss) {
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      const data = parseData(notification);
      if (data && shouldDismiss(data)) {
        await Notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },
};
