import { FlashList } from '@shopify/flash-list';
import type { Contact, UserProfile } from '@tern/protocol';
import { xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/contacts/SectionHeader';
import { Avatar } from '@/components/ui/Avatar';
import { NoResults } from '@/components/ui/NoResults';
import { OptionRow } from '@/components/ui/OptionRow';
import { buildContactItems, FRIENDS_SECTION_ID, type ContactItem } from '@/hooks/contacts/buildContactItems';
import { useCategories } from '@/hooks/contacts/useCategories';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useNameFilter } from '@/hooks/groups/useNameFilter';

interface InviteeListProps {
  contacts: Contact[];
  query: string;
  selectedUsers: UserProfile[];
  onToggle: (user: UserProfile) => void;
}

/** The contacts that match `query`, by category. */
export function InviteeList({ contacts, query, selectedUsers, onToggle }: InviteeListProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const matchesName = useNameFilter(query);
  const { data: categories = [] } = useCategories();
  // Sections are collapsed for one query only, so that a collapsed one never hides a search result.
  const [collapsed, setCollapsed] = useState<{ query: string; ids: string[] }>({ query, ids: [] });
  const collapsedIds = collapsed.query === query ? collapsed.ids : [];

  const items = buildContactItems(
    [{ id: FRIENDS_SECTION_ID, name: t('contacts.friends') }, ...categories],
    contacts.filter((contact) => matchesName(contact.user)),
    collapsedIds,
  ).filter((item) => item.type === 'contact' || item.contactCount > 0);

  function renderItem({ item }: { item: ContactItem }): ReactElement {
    if (item.type === 'section') {
      return (
        <SectionHeader
          title={item.name}
          count={item.contactCount}
          isExpanded={item.isExpanded}
          onToggle={() => setCollapsed({ query, ids: xor(collapsedIds, [item.id]) })}
        />
      );
    }
    const { user } = item.contact;
    const isSelected = selectedUsers.some(({ id }) => id === user.id);
    return (
      <OptionRow
        type="checkbox"
        isSelected={isSelected}
        leading={<Avatar user={user} size={44} />}
        title={getUserName(user)}

        onPress={() => onToggle(user)}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={<NoResults query={query} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
