import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';

const STORAGE_KEY = 'appearance';

export type AppearanceMode = 'system' | 'light' | 'dark';

export interface AppearanceState {
  mode: AppearanceMode;
  setMode: (mode: AppearanceMode) => void;
}

/** The mode belongs to the phone and outlives a sign-out, so it is stored outside the session's database. */
export function createAppearanceStore({ secureStorage, reportError }: DeviceAdapters): StoreApi<AppearanceState> {
  const store = createStore<AppearanceState>((setState) => ({
    mode: 'system',
    setMode(mode) {
      setState({ mode });
      secureStorage.setItem(STORAGE_KEY, mode).catch(reportError);
    },
  }));

  secureStorage.getItem(STORAGE_KEY).then((mode) => {
    if (mode === 'light' || mode === 'dark') {
      store.setState({ mode });
    }
  }, reportError);
  return store;
}
