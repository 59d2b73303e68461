import type { NotificationChannel } from '@tern/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '@/adapters/Notifications';

import { registerPushToken } from '../api/notifications';
import type { SessionCore } from '../session/SessionCore';

interface RegistrationState {
  /** Null until the system has been asked. */
  permission: NotificationPermission | null;
  /** The server has this device's token, and a gateway to push through. */
  isPushEnabled: boolean;
}

export interface PushRegistration {
  store: StoreApi<RegistrationState>;
  /** Sets the language of pushes and the names of the Android channels. Registration waits for the first call. */
  setLocale: (language: string, channelNames: Record<NotificationChannel, string>) => void;
  /** Shows the system prompt. */
  requestPermission: () => Promise<void>;
}

/** Follows the system permission, and keeps the server's copy of the push token current while it is granted. */
export function createPushRegistration({ adapters, connection, http, scope }: SessionCore): PushRegistration {
  const store = createStore<RegistrationState>(() => ({ permission: null, isPushEnabled: false }));
  let currentLanguage: string | undefined;
  let registered: { token: string; language: string } | undefined;

  async function updateRegistration(): Promise<void> {
    const permission = await adapters.notifications.getPermission();
    store.setState({ permission });
    const token = permission === 'granted' ? await adapters.notifications.getPushToken() : null;
    const language = currentLanguage;
    if (token && language && (token !== registered?.token || language !== registered.language)) {
      store.setState(await registerPushToken(http, { token, language }));
      registered = { token, language };
    }
  }

  function refreshRegistration(): void {
    scope.runInBackground(updateRegistration());
  }

  connection.onConnect(() => {
    // The server may have restarted with or without a gateway.
    registered = undefined;
    refreshRegistration();
  });
  scope.addCleanup(adapters.appState.subscribe(refreshRegistration));

  return {
    store,
    setLocale(language, channelNames) {
      currentLanguage = language;
      scope.runInBackground(adapters.notifications.registerChannels(channelNames));
      refreshRegistration();
    },
    async requestPermission() {
      store.setState({ permission: await adapters.notifications.requestPermission() });
      refreshRegistration();
    },
  };
}
