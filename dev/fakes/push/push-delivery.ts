import type { NotificationData } from '@domain/notification';
import { observable } from '@legendapp/state';
import { randomUUID } from 'expo-crypto';
import { createNanoEvents } from 'nanoevents';

import type { KeyValueStorage } from '@/platform/key-value/key-value';
import { lifecycle } from '@/platform/lifecycle/lifecycle.adapter';
import type {
  NotificationFilter,
  NotificationService,
} from '@/platform/notifications/notifications';

import type { PushPayload } from '../../../functions/src/gateways/push.gateway';
import { dequeuePushPayloads } from './push.gateway';

const POLL_INTERVAL_MS = 1_000;
const TOKEN_KEY = 'fakePushToken';

type PushDelivery = Omit<
  NotificationService,
  'getPermission' | 'requestPermission' | 'configureChannels' | 'disableChannels'
>;

/** The notification that PushBanner shows. */
export const bannerPayload$ = observable<PushPayload | null>(null);
export const bannerEvents = createNanoEvents<{ tap: (data: NotificationData) => void }>();

/** Stands in for APNs and FCM: it polls the fakes server and delivers to PushBanner. */
export function createFakePushDelivery(
  storage: KeyValueStorage,
  { isBannerEnabled } = { isBannerEnabled: true },
): PushDelivery {
  let shouldShowInForeground: NotificationFilter = () => false;

  async function pollQueue(): Promise<void> {
    const token = storage.getString(TOKEN_KEY);
    if (token === undefined) return;
    for (const payload of await dequeuePushPayloads(token).catch(() => [])) {
      const isShown = !lifecycle.isForeground() || shouldShowInForeground(payload.data);
      if (isShown) bannerPayload$.set(payload);
    }
  }
  if (isBannerEnabled) setInterval(() => void pollQueue(), POLL_INTERVAL_MS);

  return {
    async getToken() {
      const token = storage.getString(TOKEN_KEY) ?? randomUUID();
      storage.set(TOKEN_KEY, token);
      return { token, platform: 'android' };
    },
    revokeToken: async () => storage.remove(TOKEN_KEY),
    subscribeToTokenChanges: () => () => undefined,
    setForegroundFilter(shouldShow) {
      shouldShowInForeground = shouldShow;
    },
    subscribeToTaps: (listener) => bannerEvents.on('tap', listener),
    async dismissDelivered(shouldDismiss) {
      const payload = bannerPayload$.peek();
      if (payload && shouldDismiss(payload.data)) bannerPayload$.set(null);
    },
  };
}
