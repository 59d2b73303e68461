import { useAdapters } from '@/context/AppContext';

import { useShowError } from './useToast';

/** Returns a function that opens the system's settings for Tern. */
export function useOpenSettings(): () => void {
  const { links } = useAdapters();
  const showError = useShowError();
  return () => {
    links.openSettings().catch(showError);
  };
}
