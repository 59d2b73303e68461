import { createContext, use } from 'react';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import type { AppServices } from '@/services/createAppServices';

export const AppContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const appServices = use(AppContext);
  if (!appServices) {
    throw new Error('useAppServices must be called inside AppContext');
  }
  return appServices;
}

export function useAdapters(): DeviceAdapters {
  return useAppServices().adapters;
}
