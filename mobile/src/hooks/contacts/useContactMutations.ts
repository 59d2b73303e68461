import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Contact, ContactUpdate } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { removeFriend, updateContact } from '@/services/api/friends';
import { CONTACTS_QUERY_KEY } from '@/services/queries/queryKeys';

import { useRefetchRelations } from './useRefetchRelations';

export function useUpdateContact(userId: string): UseMutationResult<void, Error, ContactUpdate> {
  const { http, queryClient } = useSession();
  return useMutation({
    scope: { id: `contact:${userId}` },
    mutationFn: (update) => updateContact(http, userId, update),
    onSuccess: (_result, update) =>
      queryClient.setQueryData<Contact[]>(CONTACTS_QUERY_KEY, (contacts) =>
        contacts?.map((contact) => (contact.user.id === userId ? { ...contact, ...update } : contact)),
      ),
  });
}

export function useRemoveFriend(userId: string): UseMutationResult<void, Error, void> {
  const { http } = useSession();
  return useMutation({
    mutationFn: () => removeFriend(http, userId),
    onError: useShowError(),
    onSuccess: useRefetchRelations(),
  });
}
