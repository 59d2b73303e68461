import { parseProfileLink } from '@tern/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters, Unsubscribe } from '@/adapters/DeviceAdapters';

/** Holds the latest profile link that opened the app until someone is signed in to see it. */
export interface ProfileLinks {
  store: StoreApi<{ pendingUserId: string | null }>;
  listenForLinks: () => Unsubscribe;
}

export function createProfileLinks({ links, reportError }: DeviceAdapters): ProfileLinks {
  const store = createStore<{ pendingUserId: string | null }>(() => ({ pendingUserId: null }));

  function receiveUrl(url: string | null): void {
    const userId = url && parseProfileLink(url);
    if (userId) {
      store.setState({ pendingUserId: userId });
    }
  }

  return {
    store,
    listenForLinks() {
      links.getInitialUrl().then(receiveUrl, reportError);
      return links.subscribe(receiveUrl);
    },
  };
}
