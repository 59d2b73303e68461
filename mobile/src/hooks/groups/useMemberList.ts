import type { UseQueryResult } from '@tanstack/react-query';
import type { UserProfile } from '@tern/protocol';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';

import { useOwnUserId } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useChatState } from '@/hooks/chats/useChatState';
import { selectConversation } from '@/stores/chatSelectors';

import { useGroupMembers } from './useGroupMembers';

interface MemberList {
  query: UseQueryResult<UserProfile[]>;
  /** The signed-in user, then the owner, then the others by seniority. Undefined until they are loaded. */
  members: UserProfile[] | undefined;
  ownerId: string | null;
  /** Opens the member's profile, or selects them if the signed-in user may manage them. */
  handleMemberPress: (member: UserProfile) => void;
  selectedMember: UserProfile | undefined;
  clearSelection: () => void;
}

export function useMemberList(conversationId: string): MemberList {
  const navigation = useAppNavigation();
  const ownUserId = useOwnUserId();
  const query = useGroupMembers(conversationId);
  const ownerId = useChatState((state) => selectConversation(state, conversationId)?.group?.ownerId ?? null);
  const [selectedMember, setSelectedMember] = useState<UserProfile>();

  return {
    query,
    members: query.data && orderBy(query.data, [({ id }) => id === ownUserId, ({ id }) => id === ownerId], ['desc']),
    ownerId,
    handleMemberPress(member) {
      if (ownerId === ownUserId && member.id !== ownUserId) {
        setSelectedMember(member);
      } else {
        navigation.navigate('Profile', { userId: member.id });
      }
    },
    selectedMember,
    clearSelection: () => setSelectedMember(undefined),
  };
}
