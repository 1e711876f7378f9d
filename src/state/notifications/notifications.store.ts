import type { NotificationData } from '@domain/notification';
import { type Observable, observable, observe } from '@legendapp/state';

import type { Backend } from '@/lib/backend/backend';
import { createTokenSync } from '@/lib/notifications/token-sync';
import type { TaskScope } from '@/lib/tasks/task-scope';
import { createWorker } from '@/lib/tasks/worker';
import type { NotificationPermission } from '@/platform/notifications/notifications';
import type { DeviceServices } from '@/platform/services';
import type { Unsubscribe } from '@/platform/subscription';

import type { DeviceStatusStore } from '../application/device-status.store';
import type { AuthStore } from '../auth/auth.store';
import type { PreferencesStore } from '../preferences/preferences.store';
import { createPersistedObservable } from '../shared/persisted-observable';

export interface NotificationsStore {
  /** Null until the system has reported it. */
  permission$: Observable<NotificationPermission | null>;
  requestPermission: () => Promise<void>;
  dismissConversation: (conversationId: string) => void;
  /** Dismisses a conversation's notifications, and hides new ones until the result is called. */
  suppressConversation: (conversationId: string) => Unsubscribe;
  /** Reports the route of each notification that the signed-in user taps. */
  subscribeToTaps: (listener: (route: string) => void) => Unsubscribe;
}

interface NotificationsDependencies {
  device: DeviceServices;
  backend: Backend;
  tasks: TaskScope;
  auth: AuthStore;
  deviceStatus: DeviceStatusStore;
  preferences: PreferencesStore;
}

/** This store is outside the session, because the removal of a token continues after sign-out. */
export function createNotificationsStore(
  dependencies: NotificationsDependencies,
): NotificationsStore {
  const { device, backend, tasks, auth, deviceStatus, preferences } = dependencies;
  const { notifications, storage } = device;
  const permission$ = observable<NotificationPermission | null>(null);
  const hasPrompted$ = createPersistedObservable(storage, 'hasPromptedForNotifications', false);
  let openConversationId: string | null = null;

  async function refreshPermission(): Promise<void> {
    permission$.set(await notifications.getPermission());
  }

  async function requestPermission(): Promise<void> {
    hasPrompted$.set(true);
    permission$.set(await notifications.requestPermission());
  }

  /** For a new user, the prompt follows the one for contacts, so that the two never overlap. */
  function promptAfterContactsExplainer(): void {
    const session = auth.getSession();
    if (!session || permission$.get() !== 'requestable' || hasPrompted$.peek()) return;
    if (session.contacts.sync.isExplainerPending$.get()) return;
    if (session.account.getAccount().notificationsEnabled) tasks.run(requestPermission);
  }

  /** After an offline sign-out the server still has the token, so pushes can keep arriving. */
  async function syncChannels(): Promise<void> {
    const authStatus = auth.status$.peek();
    if (authStatus === 'restoring') return;
    const t = preferences.i18n.getFixedT(language$.peek());
    if (authStatus === 'signed-out') {
      return notifications.disableChannels(t('notifications.signedOutChannel'));
    }
    return notifications.configureChannels({
      message: t('notifications.messageChannel'),
      'incoming-call': t('notifications.incomingCallChannel'),
    });
  }

  function dismissAllWhenSignedOut(): void {
    if (auth.status$.get() !== 'signed-out') return;
    tasks.run(() => notifications.dismissDelivered(() => true));
  }

  function dismissConversation(conversationId: string): void {
    tasks.run(() =>
      notifications.dismissDelivered((data) => data.conversationId === conversationId),
    );
  }

  function isForSignedInUser({ userId }: NotificationData): boolean {
    return userId === auth.getSession()?.userId;
  }

  const language$ = observable(preferences.getLanguage);
  const scheduleChannelSync = createWorker(tasks, syncChannels);

  const recipientId$ = observable(() => {
    const session = auth.getSession();
    const isActive = session?.account.getAccount().status === 'active';
    return isActive && permission$.get() === 'granted' ? session.userId : null;
  });
  const scheduleTokenSync = createTokenSync({
    device,
    backend,
    tasks,
    getRecipientId: () => recipientId$.peek(),
  });

  /** During launch the recipient is not known yet, and a sync would remove a valid token. */
  function syncTokenAfterLaunch(): void {
    if (auth.status$.get() !== 'restoring' && permission$.get() !== null) scheduleTokenSync();
  }

  // In the foreground, the call screen announces an incoming call.
  notifications.setForegroundFilter(
    (data) =>
      isForSignedInUser(data) &&
      data.category !== 'incoming-call' &&
      data.conversationId !== openConversationId,
  );
  tasks.onDispose(language$.onChange(scheduleChannelSync, { initial: true }));
  tasks.onDispose(auth.status$.onChange(scheduleChannelSync));
  tasks.onDispose(observe(promptAfterContactsExplainer));
  tasks.onDispose(observe(dismissAllWhenSignedOut));
  tasks.onDispose(observe(syncTokenAfterLaunch));
  tasks.onDispose(recipientId$.onChange(syncTokenAfterLaunch));
  tasks.onDispose(notifications.subscribeToTokenChanges(syncTokenAfterLaunch));
  tasks.onDispose(deviceStatus.onResume(syncTokenAfterLaunch));
  tasks.onDispose(deviceStatus.onResume(() => tasks.run(refreshPermission)));
  tasks.run(refreshPermission);

  return {
    permission$,
    requestPermission,
    dismissConversation,
    suppressConversation(conversationId) {
      openConversationId = conversationId;
      dismissConversation(conversationId);
      return () => {
        if (openConversationId === conversationId) openConversationId = null;
      };
    },
    subscribeToTaps: (listener) =>
      notifications.subscribeToTaps((data) => {
        if (isForSignedInUser(data)) listener(data.route);
      }),
  };
}
