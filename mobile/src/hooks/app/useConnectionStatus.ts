import { noop } from 'es-toolkit';
import { use, useSyncExternalStore } from 'react';

import { SessionContext } from '@/context/SessionContext';
import type { ConnectionStatus } from '@/services/connection';

/** Undefined while nobody is signed in. */
export function useConnectionStatus(): ConnectionStatus | undefined {
  const store = use(SessionContext)?.connection.store;
  return useSyncExternalStore(store?.subscribe ?? (() => noop), () => store?.getState().status);
}
