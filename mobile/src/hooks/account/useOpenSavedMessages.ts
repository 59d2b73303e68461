import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { getSelfConversationId } from '@/services/account/getSelfConversationId';

export function useOpenSavedMessages(): () => void {
  const session = useSession();
  const navigation = useAppNavigation();
  const showError = useShowError();
  return () => {
    getSelfConversationId(session).then(
      (conversationId) => navigation.navigate('Conversation', { conversationId }, { pop: true }),
      showError,
    );
  };
}
