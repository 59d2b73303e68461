import { useAdapters } from '@/context/AppContext';

export function usePlayHaptic(): () => void {
  return useAdapters().playHaptic;
}
