import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '@/components/contacts/ContactList';
import { Badge } from '@/components/ui/Badge';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { usePendingRequestCount } from '@/hooks/contacts/useFriendRequests';

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestCount = usePendingRequestCount();
  const [query, setQuery] = useState('');

  return (
    <Screen
      hasBottomInset={false}
      header={
        <Header
          hasBackButton={false}
          actions={
            <IconButton
              icon="person-add"
              size={26}
              label={t('contacts.addFriend')}
              onPress={() => navigation.navigate('AddFriend')}
            />
          }
        >
          <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
        </Header>
      }
    >
      <ListRow
        leading={<IconTile icon="person-add" color="tile-blue" size={44} isRound />}
        title={t('contacts.requests.title')}
        trailing={<Badge count={requestCount} label={t('contacts.requests.pendingCount', { count: requestCount })} />}
        onPress={() => navigation.navigate('FriendRequests')}
      />
      <ContactList query={query} />
    </Screen>
  );
}
