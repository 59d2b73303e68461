import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatList } from '@/components/chats/ChatList';
import { UnsentBanner } from '@/components/chats/UnsentBanner';
import { Header } from '@/components/ui/Header';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import type { MenuItem } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const menuItems: MenuItem[] = [
    { icon: 'person-add', label: t('contacts.addFriend'), onPress: () => navigation.navigate('AddFriend') },
  ];

  return (
    <Screen
      hasBottomInset={false}
      header={
        <Header hasBackButton={false} actions={<HeaderMenu icon="add" label={t('chats.new')} items={menuItems} />}>
          <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
        </Header>
      }
    >
      <UnsentBanner />
      <ChatList query={query} />
    </Screen>
  );
}
