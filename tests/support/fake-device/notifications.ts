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

  const fake = {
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
      if (shouldShow(data)) fake.delivered.push(data);
    },
    tapNotification: (data: NotificationData) => events.emit('tap', data),
    rotateToken() {
      fake.token = randomUUID();
      events.emit('token');
    },

    getPermission: async () => fake.permission,
    async requestPermission() {
      fake.promptCount += 1;
      fake.permission = fake.promptResult;
      return fake.permission;
    },
    configureChannels: async (names: Record<string, string>) => void (fake.channelNames = names),
    disableChannels: async () => void (fake.channelNames = {}),
    async getToken() {
      fake.isTokenRevoked = false;
      return { token: fake.token, platform: 'ios' as const };
    },
    revokeToken: async () => void (fake.isTokenRevoked = true),
    subscribeToTokenChanges: (listener: () => void) => events.on('token', listener),
    setForegroundFilter: (filter: NotificationFilter) => void (shouldShow = filter),
    subscribeToTaps(listener: (data: NotificationData) => void) {
      if (fake.launchNotification) listener(fake.launchNotification);
      fake.launchNotification = null;
      return events.on('tap', listener);
    },
    async dismissDelivered(shouldDismiss: NotificationFilter) {
      fake.delivered = fake.delivered.filter((data) => !shouldDismiss(data));
    },
  };
  return fake;
}
