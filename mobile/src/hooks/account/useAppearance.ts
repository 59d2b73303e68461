import { useStore } from 'zustand';

import { useAppServices } from '@/context/AppContext';
import type { AppearanceState } from '@/services/appearance';

export function useAppearance(): AppearanceState {
  return useStore(useAppServices().appearanceStore);
}
