import { QueryClient } from '@tanstack/query-core';
import type { StoreApi } from 'zustand/vanilla';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { createToastStore, type ToastState } from '@/stores/toastStore';

import { createAppearanceStore, type AppearanceState } from './appearance';
import { createProfileLinks, type ProfileLinks } from './friends/createProfileLinks';
import { createAuthService, type AuthService } from './session/createAuthService';
import { createSessionManager, type SessionManager } from './session/createSessionManager';

/** What exists whether or not anyone is signed in. */
export interface AppServices {
  adapters: DeviceAdapters;
  sessionManager: SessionManager;
  auth: AuthService;
  profileLinks: ProfileLinks;
  appearanceStore: StoreApi<AppearanceState>;
  toastStore: StoreApi<ToastState>;
  signedOutQueryClient: QueryClient;
}

export function createAppServices(adapters: DeviceAdapters, apiUrl: string): AppServices {
  const sessionManager = createSessionManager(adapters, apiUrl);
  return {
    adapters,
    sessionManager,
    auth: createAuthService(adapters, apiUrl, sessionManager),
    appearanceStore: createAppearanceStore(adapters),
    profileLinks: createProfileLinks(adapters),
    toastStore: createToastStore(),
    signedOutQueryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', gcTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
  };
}
