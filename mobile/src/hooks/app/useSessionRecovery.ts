import { useAppServices } from '@/context/AppContext';

import { useShowError } from './useToast';

interface SessionRecovery {
  retryRestore: () => void;
  resetLocalData: () => void;
}

export function useSessionRecovery(): SessionRecovery {
  const { sessionManager } = useAppServices();
  const showError = useShowError();
  return {
    retryRestore: () => void sessionManager.restoreSession(),
    resetLocalData: () => void sessionManager.resetLocalData().catch(showError),
  };
}
