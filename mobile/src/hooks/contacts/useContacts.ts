import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Contact } from '@tern/protocol';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import { getContactsQueryOptions } from '@/services/friends/contactQueries';

/** The user's friends, sorted by nickname or name. */
export function useContacts(): UseQueryResult<Contact[]> {
  return useQuery(getContactsQueryOptions(useSession()));
}

/** Undefined unless the user is a friend. */
export function useContact(userId: string): Contact | undefined {
  return useStore(useSession().userDirectory.store, (state) => state.contacts[userId]);
}
