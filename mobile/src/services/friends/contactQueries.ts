import type { QueryKey } from '@tanstack/query-core';
import type { Contact } from '@tern/protocol';

import { createNameCollator } from '@/i18n/appLanguages';

import { fetchContacts } from '../api/friends';
import { CONTACTS_QUERY_KEY } from '../queries/queryKeys';
import type { SessionCore } from '../session/SessionCore';

// Both extend CONTACTS_QUERY_KEY, so whatever invalidates the contacts invalidates them too.
export const CATEGORIES_QUERY_KEY = [...CONTACTS_QUERY_KEY, 'categories'];
export const BLOCKED_USERS_QUERY_KEY = [...CONTACTS_QUERY_KEY, 'blockedUsers'];

interface ContactsQueryOptions {
  queryKey: QueryKey;
  queryFn: () => Promise<Contact[]>;
}

function getContactName({ nickname, user }: Contact): string {
  return nickname ?? user.displayName;
}

export function getContactsQueryOptions({
  adapters,
  http,
}: Pick<SessionCore, 'adapters' | 'http'>): ContactsQueryOptions {
  return {
    queryKey: CONTACTS_QUERY_KEY,
    async queryFn() {
      const collator = createNameCollator(adapters);
      const contacts = await fetchContacts(http);
      return contacts.sort((first, second) => collator.compare(getContactName(first), getContactName(second)));
    },
  };
}
