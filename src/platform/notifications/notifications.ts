import type { DeviceToken, NotificationCategory, NotificationData } from '@domain/notification';

import type { Unsubscribe } from '../subscription';

/** "denied" means that the system shows no more prompts, so only its settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type NotificationFilter = (data: NotificationData) => boolean;

export interface NotificationService {
  /** Never shows a prompt. */
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channels. `names` are translated. */
  configureChannels: (names: Record<NotificationCategory, string>) => Promise<void>;
  /**
   * Makes Android discard every notification until the next `configureChannels`. Needs no network.
   * `fallbackName` is the translated name of the disabled channel in the system settings.
   */
  disableChannels: (fallbackName: string) => Promise<void>;
  /** May never settle while the push service is unreachable. */
  getToken: () => Promise<DeviceToken>;
  /** Stops deliveries to the current token. Android needs the network for this; iOS does not. */
  revokeToken: () => Promise<void>;
  subscribeToTokenChanges: (listener: () => void) => Unsubscribe;
  /** Decides whether a notification that arrives in the foreground is shown. */
  setForegroundFilter: (shouldShow: NotificationFilter) => void;
  /** Also reports an earlier tap that no listener has received, such as the one that launched the app. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
  dismissDelivered: (shouldDismiss: NotificationFilter) => Promise<void>;
}
