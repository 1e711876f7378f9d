import { randomUUID } from 'node:crypto';

import type { NotificationData } from '@domain/notification';
import { createNanoEvents } from 'nanoevents';

import type {
  NotificationFilter,
  NotificationPermission,
} from '@/platform/notifications/notifications';

export function createFakeNotifications() {
  const events = createNanoEvents();
  let shouldShow: NotificationFilter = () => false;

  const notifications = {
    permission: 'granted' as NotificationPermission,
    /** The permission after the system prompt. */
    promptResult: 'granted' as NotificationPermission,
    promptCount: 0,
    token: randomUUID() as string,
    isTokenRevoked: false,
    channelNames: {} as Record<string, string>,
    delivered: [] as NotificationData[],
    /** The notification whose tap launched the app. */
    launchNotification: null as NotificationData | null,

    receiveInForeground(data: NotificationData) {
      if (shouldShow(data)) notifications.delivered.push(data);
    },
    tapNotification: (data: NotificationData) => events.emit('tap', data),
    rotateToken() {
      notifications.token = randomUUID();
      events.emit('token');
    },

    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.promptCount += 1;
      notifications.permission = notifications.promptResult;
      return notifications.permission;
    },
    configureChannels: async (names: Record<string, string>) =>
      void (notifications.channelNames = names),
    disableChannels: async () => void (notifications.channelNames = {}),
    async getToken() {
      notifications.isTokenRevoked = false;
      return { token: notifications.token, platform: 'ios' as const };
    },
    revokeToken: async () => void (notifications.isTokenRevoked = true),
    subscribeToTokenChanges: (listener: () => void) => events.on('token', listener),
    setForegroundFilter: (filter: NotificationFilter) => void (shouldShow = filter),
    subscribeToTaps(listener: (data: NotificationData) => void) {
      if (notifications.launchNotification) listener(notifications.launchNotification);
      notifications.launchNotification = null;
      return events.on('tap', listener);
    },
    async dismissDelivered(shouldDismiss: NotificationFilter) {
      notifications.delivered = notifications.delivered.filter((data) => !shouldDismiss(data));
    },
  };
  return notifications;
}
