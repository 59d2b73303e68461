import { useSyncExternalStore } from 'react';

import { useAdapters } from '@/context/AppContext';

export function useIsForeground(): boolean {
  const { appState } = useAdapters();
  return useSyncExternalStore(appState.subscribe, appState.isForeground);
}
