import { readFileSync } from 'node:fs';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { FALLBACK_CHANNEL_ID, notifications } from './notifications.adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6, MAX: 7 },
  AndroidAudioUsage: { NOTIFICATION_RINGTONE: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mockedModule = jest.mocked(Notifications);
const DATA = {
  userId: 'a',
  category: 'message',
  conversationId: 'a_b',
  route: '/conversation/a_b',
};

function createNotification(data: object, identifier = 'notification-1') {
  return { request: { identifier, content: { data } } };
}

afterEach(() => jest.resetAllMocks());

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['requestable', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission "%s"', async (expectedPermission, response) => {
  mockedModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('returns the native device token', async () => {
  mockedModule.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });

  expect(await notifications.getToken()).toEqual({ token: 'token-1', platform: Platform.OS });
});

test('reports a repeated token once', () => {
  const listener = jest.fn();
  notifications.subscribeToTokenChanges(listener);
  const [emitToken] = mockedModule.addPushTokenListener.mock.lastCall;

  ['token-1', 'token-1', 'token-2'].forEach((data) => emitToken({ data }));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('creates a channel per category, on Android only', async () => {
  await notifications.configureChannels({ message: 'Mesej', 'incoming-call': 'Panggilan masuk' });

  const androidChannels = [
    ['message', { name: 'Mesej', importance: 6 }],
    ['incoming-call', { name: 'Panggilan masuk', importance: 7 }],
  ];
  expect(mockedModule.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? androidChannels : [],
  );
});

test('disableChannels deletes the channel of each category, on Android only', async () => {
  await notifications.disableChannels('After sign-out');

  expect(mockedModule.deleteNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['message'], ['incoming-call']] : [],
  );
});

test('disableChannels blocks the fallback channel, on Android only', async () => {
  await notifications.disableChannels('After sign-out');

  const channel = { name: 'After sign-out', importance: Notifications.AndroidImportance.NONE };
  expect(mockedModule.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [[FALLBACK_CHANNEL_ID, channel]] : [],
  );
});

test('the installed expo-notifications falls back to FALLBACK_CHANNEL_ID', () => {
  const sourcePath =
    'node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/notifications/presentation/builders/BaseNotificationBuilder.kt';

  expect(readFileSync(sourcePath, 'utf8')).toContain(`"${FALLBACK_CHANNEL_ID}"`);
});

test.each([true, false])('applies the foreground filter result %s', async (isShown) => {
  notifications.setForegroundFilter(() => isShown);
  const [{ handleNotification }] = mockedModule.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(createNotification(DATA))).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
  });
});

test('reports the tap that launched the app to the first subscriber only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = mockedModule;
  getLastNotificationResponse.mockReturnValue({ notification: createNotification(DATA) });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test.each([
  ['/conversation/a_b', 1],
  ['https://dekat.example', 0],
  ['//dekat.example', 0],
])('reports a tap with the route "%s" %i times', (route, expectedCount) => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const [emitResponse] = mockedModule.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: createNotification({ ...DATA, route }) });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('dismisses the delivered notifications that the filter selects', async () => {
  mockedModule.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification(DATA, 'selected'),
    createNotification({ ...DATA, conversationId: 'a_c' }, 'other'),
  ]);

  await notifications.dismissDelivered(({ conversationId }) => conversationId === 'a_b');

  expect(mockedModule.dismissNotificationAsync.mock.calls).toEqual([['selected']]);
});
