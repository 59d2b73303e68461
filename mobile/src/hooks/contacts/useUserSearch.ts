import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { UserProfile } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { lookUpUsers } from '@/services/api/users';
import { buildUserLookup } from '@/services/friends/buildUserLookup';

export type UserSearch = UseMutationResult<UserProfile[] | null, Error, string>;

/** The result is null for a text that is no ID, phone number or e-mail address. */
export function useUserSearch(): UserSearch {
  const { adapters, http } = useSession();
  return useMutation({
    async mutationFn(text: string) {
      const lookup = await buildUserLookup(adapters, text);
      return lookup && lookUpUsers(http, lookup);
    },
  });
}
