import { getNotificationId, type NotificationContent, type NotificationTarget } from '@tern/protocol';
import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  NotificationAction,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@/adapters/Notifications';

export interface FakeNotificationState {
  permission: NotificationPermission;
  pushToken: string | null;
  badgeCount: number;
  notificationsById: Record<string, NotificationContent>;
  actionsByTargetType: Partial<Record<NotificationTarget['type'], NotificationAction[]>>;
}

export interface FakeNotifications extends Notifications {
  store: StoreApi<FakeNotificationState>;
  getShownNotifications: () => NotificationContent[];
  /** Taps a notification or one of its buttons. Before a session has started, this is a cold start. */
  tapNotification: (target: NotificationTarget, actionId?: string) => void;
}

/** An in-memory notification centre. Its permission prompt always grants. */
export function createFakeNotifications(initialState: Partial<FakeNotificationState> = {}): FakeNotifications {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'granted',
    pushToken: null,
    badgeCount: 0,
    notificationsById: {},
    actionsByTargetType: {},
    ...initialState,
  }));
  let responseListener: ((response: NotificationResponse) => void) | undefined;
  const launchResponses: NotificationResponse[] = [];

  function getShownNotifications(): NotificationContent[] {
    return Object.values(store.getState().notificationsById);
  }

  function removeNotification(target: NotificationTarget): void {
    store.setState((state) => ({ notificationsById: omit(state.notificationsById, [getNotificationId(target)]) }));
  }

  return {
    store,
    getShownNotifications,
    tapNotification(target, actionId) {
      const response = { target, actionId: actionId ?? null };
      removeNotification(target);
      if (responseListener) {
        responseListener(response);
      } else {
        launchResponses.push(response);
      }
    },
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      store.setState(({ permission }) => ({ permission: permission === 'denied' ? 'denied' : 'granted' }));
      return store.getState().permission;
    },
    registerChannels: async () => undefined,
    async registerActions(targetType, actions) {
      store.setState((state) => ({ actionsByTargetType: { ...state.actionsByTargetType, [targetType]: actions } }));
    },
    getPushToken: async () => store.getState().pushToken,
    async showNotification(content) {
      const { permission, notificationsById } = store.getState();
      if (permission === 'granted') {
        store.setState({ notificationsById: { ...notificationsById, [getNotificationId(content.target)]: content } });
      }
    },
    listShownTargets: async () => getShownNotifications().map((content) => content.target),
    dismissNotification: async (target) => removeNotification(target),
    clearNotifications: async () => store.setState({ notificationsById: {}, badgeCount: 0 }),
    setBadgeCount: async (badgeCount) => store.setState({ badgeCount }),
    subscribeToResponses(listener) {
      responseListener = listener;
      launchResponses.splice(0).forEach(listener);
      return () => {
        responseListener = undefined;
      };
    },
  };
}
