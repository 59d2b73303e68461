import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Contact } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { fetchContacts } from '@/services/api/friends';
import { CONTACTS_QUERY_KEY } from '@/services/queries/queryKeys';

/** The user's friends, sorted by name. */
export function useContacts(): UseQueryResult<Contact[]> {
  const { adapters, http } = useSession();
  return useQuery({
    queryKey: CONTACTS_QUERY_KEY,
    async queryFn() {
      const collator = new Intl.Collator(adapters.locale.languageTag);
      const contacts = await fetchContacts(http);
      return contacts.sort((first, second) => collator.compare(first.user.displayName, second.user.displayName));
    },
  });
}
