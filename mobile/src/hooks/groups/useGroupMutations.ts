import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { NewGroup } from '@tern/protocol';
import { useState } from 'react';

import { useAdapters } from '@/context/AppContext';
import { useSession } from '@/context/SessionContext';
import type { HttpClient } from '@/services/api/createHttpClient';
import {
  addGroupMembers,
  createGroup,
  dissolveGroup,
  leaveGroup,
  removeGroupMember,
  renameGroup,
  transferGroupOwnership,
} from '@/services/api/groups';

/** Succeeds with the group's id once the cache shows the result. */
type GroupMutation<Value> = UseMutationResult<string, Error, Value>;

function useGroupMutation<Value>(
  conversationId: string,
  sendRequest: (http: HttpClient, conversationId: string, value: Value) => Promise<void>,
): GroupMutation<Value> {
  const { http, sync } = useSession();
  return useMutation({
    async mutationFn(value: Value) {
      await sendRequest(http, conversationId, value);
      await sync.catchUp(conversationId);
      return conversationId;
    },
  });
}

export function useCreateGroup(): GroupMutation<Omit<NewGroup, 'conversationId'>> {
  // One id for all attempts, so that trying again after a lost response creates no second group.
  const [conversationId] = useState(useAdapters().crypto.createUuid);
  return useGroupMutation(conversationId, createGroup);
}

export function useRenameGroup(conversationId: string): GroupMutation<string> {
  return useGroupMutation(conversationId, renameGroup);
}

export function useAddGroupMembers(conversationId: string): GroupMutation<string[]> {
  return useGroupMutation(conversationId, addGroupMembers);
}

export function useRemoveGroupMember(conversationId: string): GroupMutation<string> {
  return useGroupMutation(conversationId, removeGroupMember);
}

export function useTransferGroupOwnership(conversationId: string): GroupMutation<string> {
  return useGroupMutation(conversationId, transferGroupOwnership);
}

export function useExitGroup(conversationId: string, action: 'leave' | 'dissolve'): GroupMutation<void> {
  return useGroupMutation(conversationId, action === 'leave' ? leaveGroup : dissolveGroup);
}
