import type { Conversation } from '@tern/protocol';
import { useCallback } from 'react';

import { useGetUserName } from '@/hooks/contacts/useGetUserName';

export function useGetConversationTitle(): (conversation: Conversation) => string {
  const getUserName = useGetUserName();
  return useCallback(({ peer }) => (peer ? getUserName(peer) : ''), [getUserName]);
}
