import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from './createNativeNotifications';

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  setNotificationHandler: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const target = { type: 'message', conversationId: 'chat', seq: 7 } as const;

function buildNotification(trigger: ExpoNotifications.NotificationTrigger) {
  return { request: { trigger, content: { data: target } } } as unknown as ExpoNotifications.Notification;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  { trigger: { type: 'push' } as const, shouldShowBanner: false },
  { trigger: { channelId: 'messages' }, shouldShowBanner: true },
  { trigger: null, shouldShowBanner: true },
])('sets shouldShowBanner to $shouldShowBanner for the trigger $trigger', async ({ trigger, shouldShowBanner }) => {
  createNativeNotifications();
  const handler = library.setNotificationHandler.mock.calls[0]?.[0];

  expect(await handler?.handleNotification(buildNotification(trigger))).toMatchObject({ shouldShowBanner });
});

it('shows a silent notification on the silent channel, under the id of its push', async () => {
  await createNativeNotifications().showNotification({ target, title: 'Bob', body: 'Hello', isSilent: true });

  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'message:chat:7', content: { data: target, sound: false }, trigger: { channelId: 'silent' } }],
  ]);
});

it('returns no push token when the push service is unavailable', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await createNativeNotifications().getPushToken()).toBeNull();
});

it('sets the icon badge on iOS only', async () => {
  await createNativeNotifications().setBadgeCount(0);

  expect(library.setBadgeCountAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('delivers the response that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification(null),
    actionIdentifier: 'default',
  });

  createNativeNotifications().subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ target, actionId: null }]]);
});
