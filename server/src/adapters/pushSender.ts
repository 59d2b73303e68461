import {
  getNotificationChannel,
  getNotificationId,
  type DeviceDescription,
  type NotificationContent,
} from '@tern/protocol';
import { chunk } from 'es-toolkit';

import { postToGateway } from './postToGateway';

const MAX_PUSHES_PER_REQUEST = 100;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };

export interface Push extends NotificationContent {
  token: string;
  platform: DeviceDescription['platform'];
  /** The number on the iOS app icon. Android launchers count the shown notifications instead. */
  badgeCount?: number;
}

export interface PushSender {
  sendPushes: (pushes: Push[]) => Promise<void>;
}

/** Posts to the `/api/push` URL of the operator's gorush. `iosTopic` is the app's bundle identifier. */
export function createGatewayPushSender(gatewayUrl: string, iosTopic: string): PushSender {
  function postPushes(pushes: Push[]): Promise<void> {
    const notifications = pushes.map((push) =>
      push.platform === 'ios' ? buildIosNotification(push, iosTopic) : buildAndroidNotification(push),
    );
    return postToGateway({ name: 'Push', url: gatewayUrl }, { notifications });
  }

  return {
    async sendPushes(pushes) {
      await Promise.all(chunk(pushes, MAX_PUSHES_PER_REQUEST).map(postPushes));
    },
  };
}

// expo-notifications hands the app the payload's `body` field as the notification's data.
function buildIosNotification({ token, title, body, target, isSilent, badgeCount }: Push, topic: string): object {
  return {
    platform: GORUSH_PLATFORMS.ios,
    tokens: [token],
    priority: 'high',
    topic,
    title,
    message: body,
    sound: isSilent ? undefined : 'default',
    badge: badgeCount,
    category: target.type,
    collapse_id: getNotificationId(target),
    'thread-id': 'conversationId' in target ? target.conversationId : target.type,
    data: { body: target },
  };
}

// A data-only message is displayed by expo-notifications instead of Firebase, which keeps its actions and target.
function buildAndroidNotification(push: Push): object {
  const { title, body, target } = push;
  return {
    // A phone that was offline gets only a call's last push, so an ended call does not ring.
    platform: GORUSH_PLATFORMS.android,
    tokens: [push.token],
    priority: 'high',
    android: { priority: 'high', collapse_key: 'callId' in target ? target.callId : undefined },
    data: {
      title,
      message: body,
      channelId: getNotificationChannel(push),
      categoryId: target.type,
      tag: getNotificationId(target),
      body: JSON.stringify(target),
    },
  };
}
