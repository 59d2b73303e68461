import { createStore, type StoreApi } from 'zustand/vanilla';

import { defineSetting } from '@/database/settings';

import type { SessionCore } from '../session/SessionCore';

const isDismissedSetting = defineSetting('isNotificationPromptDismissed', false);

export interface PermissionPrompt {
  store: StoreApi<{ isRelevant: boolean; isDismissed: boolean }>;
  /** Final for this device. The Notifications screen still offers the permission. */
  dismissPrompt: () => void;
}

/** Notifications are offered once they have a use: after the first message or friend request of the session. */
export function createPermissionPrompt({ chatStore, connection, database, scope }: SessionCore): PermissionPrompt {
  const store = createStore<{ isRelevant: boolean; isDismissed: boolean }>(() => ({
    isRelevant: false,
    isDismissed: true,
  }));

  function markRelevant(): void {
    if (!store.getState().isRelevant) {
      store.setState({ isRelevant: true });
    }
  }

  connection.onEvent('messages:changed', markRelevant);
  connection.onEvent('friend-requests:changed', markRelevant);
  scope.addCleanup(
    chatStore.subscribe(({ outbox }) => {
      if (outbox.length > 0) {
        markRelevant();
      }
    }),
  );
  scope.runInBackground(isDismissedSetting.loadValue(database).then((isDismissed) => store.setState({ isDismissed })));

  return {
    store,
    dismissPrompt() {
      store.setState({ isDismissed: true });
      scope.runInBackground(isDismissedSetting.saveValue(database, true));
    },
  };
}
