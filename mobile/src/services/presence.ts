import type { Presence } from '@tern/protocol';
import { keyBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { fetchPresence } from './api/users';
import type { SessionCore } from './session/SessionCore';

/** Friends' presence by user id. */
export type PresenceStore = StoreApi<Record<string, Presence>>;

/** Reports this device as online while the app is in the foreground, and follows friends' presence. */
export function createPresenceStore({ adapters, connection, http, scope }: SessionCore): PresenceStore {
  const store = createStore<Record<string, Presence>>(() => ({}));

  /** A response and an event can overtake each other. */
  function getLatestPresence(presence: Presence): Presence {
    const knownPresence = store.getState()[presence.userId];
    return knownPresence && knownPresence.lastSeenAt > presence.lastSeenAt ? knownPresence : presence;
  }

  async function loadPresence(): Promise<void> {
    const presences = (await fetchPresence(http)).map(getLatestPresence);
    store.setState(
      keyBy(presences, (presence) => presence.userId),
      true,
    );
  }

  function reportPresence(): void {
    scope.runInBackground(connection.sendEvent('presence:update', { isOnline: adapters.appState.isForeground() }));
  }

  connection.onConnect(() => {
    reportPresence();
    scope.runInBackground(loadPresence());
  });
  connection.onEvent('contacts:changed', () => scope.runInBackground(loadPresence()));
  connection.onEvent('presence:changed', (presence) =>
    store.setState({ [presence.userId]: getLatestPresence(presence) }),
  );
  scope.addCleanup(adapters.appState.subscribe(reportPresence));
  return store;
}
