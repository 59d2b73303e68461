import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useContacts } from '@/hooks/contacts/useContacts';
import { matchesQuery } from '@/utils/text';

import { ContactRow } from './ContactRow';
import { SectionHeader } from './SectionHeader';

export function ContactList({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactsQuery = useContacts();
  const [isExpanded, setIsExpanded] = useState(true);

  if (!contactsQuery.data) {
    return <QueryFallback query={contactsQuery} />;
  }
  if (contactsQuery.data.length === 0) {
    return (
      <EmptyState
        icon="group-add"
        title={t('contacts.empty.title')}
        description={t('contacts.empty.description')}
        action={{ label: t('chats.empty.action'), icon: 'person-add', onPress: () => navigation.navigate('AddFriend') }}
      />
    );
  }

  const matches = contactsQuery.data.filter(({ user }) => matchesQuery(`${user.displayName} ${user.numericId}`, query));
  if (matches.length === 0) {
    return <NoResults query={query} />;
  }
  return (
    <FlashList
      data={isExpanded ? matches : []}
      keyExtractor={(contact) => contact.user.id}
      renderItem={({ item }) => <ContactRow user={item.user} />}
      ListHeaderComponent={
        <SectionHeader
          title={t('contacts.friends')}
          count={matches.length}
          isExpanded={isExpanded}
          onToggle={() => setIsExpanded(!isExpanded)}
        />
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
