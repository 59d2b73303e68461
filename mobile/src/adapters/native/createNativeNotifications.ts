import {
  getNotificationChannel,
  getNotificationId,
  notificationTargetSchema,
  type NotificationTarget,
} from '@tern/protocol';
import { withTimeout } from 'es-toolkit';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from '../Notifications';

// Offline, iOS answers a token request only once the network returns.
const PUSH_TOKEN_TIMEOUT_MS = 5000;

function toPermission(status: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function parseTarget({ request }: ExpoNotifications.Notification): NotificationTarget | undefined {
  return notificationTargetSchema.safeParse(request.content.data).data;
}

function getForegroundBehavior({ request }: ExpoNotifications.Notification): ExpoNotifications.NotificationBehavior {
  const { trigger } = request;
  const isPush = Boolean(trigger && 'type' in trigger && trigger.type === 'push');
  return {
    shouldShowBanner: !isPush,
    shouldShowList: !isPush,
    shouldPlaySound: !isPush,
    shouldSetBadge: false,
  };
}

export function createNativeNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: (notification) => Promise.resolve(getForegroundBehavior(notification)),
  });

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),
    async registerChannels(names) {
      if (Platform.OS === 'android') {
        const { HIGH, MAX } = ExpoNotifications.AndroidImportance;
        await Promise.all([
          ExpoNotifications.setNotificationChannelAsync('messages', { name: names.messages, importance: HIGH }),
          ExpoNotifications.setNotificationChannelAsync('calls', { name: names.calls, importance: MAX }),
          ExpoNotifications.setNotificationChannelAsync('silent', {
            name: names.silent,
            importance: HIGH,
            sound: null,
          }),
        ]);
      }
    },
    async registerActions(targetType, actions) {
      await ExpoNotifications.setNotificationCategoryAsync(
        targetType,
        actions.map(({ id, label, opensApp, isDestructive = false }) => ({
          identifier: id,
          buttonTitle: label,
          options: { opensAppToForeground: opensApp, isDestructive },
        })),
      );
    },
    async getPushToken() {
      try {
        return String((await withTimeout(ExpoNotifications.getDevicePushTokenAsync, PUSH_TOKEN_TIMEOUT_MS)).data);
      } catch {
        // It rejects in a build without Firebase configuration, and on a phone without Google Play services.
        return null;
      }
    },
    async showNotification(content) {
      const { title, body, target, isSilent } = content;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: getNotificationId(target),
        content: { title, body, data: target, sound: !isSilent, categoryIdentifier: target.type },
        trigger: { channelId: getNotificationChannel(content) },
      });
    },
    async listShownTargets() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return notifications.flatMap((notification) => parseTarget(notification) ?? []);
    },
    dismissNotification: (target) => ExpoNotifications.dismissNotificationAsync(getNotificationId(target)),
    async clearNotifications() {
      await ExpoNotifications.dismissAllNotificationsAsync();
      await ExpoNotifications.setBadgeCountAsync(0);
    },
    async setBadgeCount(count) {
      // Android launchers count the shown notifications, and a count of 0 would dismiss all of them there.
      if (Platform.OS === 'ios') {
        await ExpoNotifications.setBadgeCountAsync(count);
      }
    },
    subscribeToResponses(listener) {
      function handleResponse({ notification, actionIdentifier }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const target = parseTarget(notification);
        if (target) {
          const isTap = actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER;
          listener({ target, actionId: isTap ? null : actionIdentifier });
        }
      }

      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      return () => subscription.remove();
    },
  };
}
