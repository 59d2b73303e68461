import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowError } from '@/hooks/app/useToast';
import { getDirectConversationId } from '@/services/chat/getDirectConversationId';

/** Navigates to the conversation with the user whose id is passed to `mutate`. */
export function useOpenDirectChat(): UseMutationResult<string, Error, string> {
  const session = useSession();
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn: (userId: string) => getDirectConversationId(session, userId),
    onSuccess: (conversationId) => navigation.navigate('Conversation', { conversationId }, { pop: true }),
    onError: useShowError(),
  });
}
