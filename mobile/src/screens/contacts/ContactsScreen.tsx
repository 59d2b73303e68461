import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '@/components/contacts/ContactList';
import { ContactShortcuts } from '@/components/contacts/ContactShortcuts';
import { NoContacts } from '@/components/contacts/NoContacts';
import { ScanQrButton } from '@/components/qr/ScanQrButton';
import { SearchPill } from '@/components/search/SearchPill';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useContacts } from '@/hooks/contacts/useContacts';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const contactsQuery = useContacts();
  const contacts = contactsQuery.data;

  const actions = (
    <>
      <ScanQrButton />
      <IconButton
        icon="person-add"
        size={26}
        label={t('contacts.addFriend')}
        onPress={() => navigation.navigate('AddFriend')}
      />
    </>
  );
  return (
    <Screen
      hasBottomInset={false}
      header={
        <Header hasBackButton={false} actions={actions}>
          <SearchPill />
        </Header>
      }
    >
      {contacts && contacts.length > 0 ? (
        <ContactList contacts={contacts} />
      ) : (
        <>
          <ContactShortcuts />
          {contacts ? <NoContacts /> : <QueryFallback query={contactsQuery} />}
        </>
      )}
    </Screen>
  );
}
