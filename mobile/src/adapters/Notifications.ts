import type { NotificationChannel, NotificationContent, NotificationTarget } from '@tern/protocol';

import type { Unsubscribe } from './DeviceAdapters';

/** `undetermined` means that the system prompt can be shown; `denied` can be changed only in Settings. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** A button on a notification. */
export interface NotificationAction {
  id: string;
  label: string;
  /** If false, the response arrives only while the app's process is running. */
  opensApp: boolean;
  isDestructive?: boolean;
}

export interface NotificationResponse<Target = NotificationTarget> {
  target: Target;
  /** Null for a tap on the notification itself. */
  actionId: string | null;
}

/** The system's notification centre. It does not display a push that arrives while the app is in the foreground. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channels. They must exist before `requestPermission`. */
  registerChannels: (names: Record<NotificationChannel, string>) => Promise<void>;
  /** Sets the buttons of every notification whose target has the type `targetType`, pushes included. */
  registerActions: (targetType: NotificationTarget['type'], actions: NotificationAction[]) => Promise<void>;
  /** Null if the build or the phone has no push service. */
  getPushToken: () => Promise<string | null>;
  /** Replaces a shown notification of the same target. */
  showNotification: (content: NotificationContent) => Promise<void>;
  listShownTargets: () => Promise<NotificationTarget[]>;
  dismissNotification: (target: NotificationTarget) => Promise<void>;
  /** Dismisses every notification and removes the icon badge. */
  clearNotifications: () => Promise<void>;
  setBadgeCount: (count: number) => Promise<void>;
  /** Also delivers, once, the response that launched the app. */
  subscribeToResponses: (listener: (response: NotificationResponse) => void) => Unsubscribe;
}
