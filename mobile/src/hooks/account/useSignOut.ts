import { useAppServices } from '@/context/AppContext';
import { useShowError } from '@/hooks/app/useToast';
import { useChatState } from '@/hooks/chats/useChatState';

interface SignOut {
  /** The messages that signing out would discard. */
  unsentCount: number;
  signOut: () => void;
}

export function useSignOut(): SignOut {
  const { sessionManager } = useAppServices();
  const showError = useShowError();
  return {
    unsentCount: useChatState((state) => state.outbox.filter((entry) => entry.status !== 'sent').length),
    signOut: () => void sessionManager.signOut().catch(showError),
  };
}
