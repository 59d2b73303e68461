import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatList } from '@/components/chats/ChatList';
import { UnsentBanner } from '@/components/chats/UnsentBanner';
import { ScanQrButton } from '@/components/qr/ScanQrButton';
import { SearchPill } from '@/components/search/SearchPill';
import { Header } from '@/components/ui/Header';
import { HeaderMenu } from '@/components/ui/HeaderMenu';
import type { MenuItem } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useCapabilities } from '@/hooks/app/useCapabilities';

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Cached now, so that a conversation that is first opened offline knows what the server offers.
  useCapabilities();
  const menuItems: MenuItem[] = [
    { icon: 'group-add', label: t('groups.create.title'), onPress: () => navigation.navigate('NewGroup') },
    { icon: 'person-add', label: t('contacts.addFriend'), onPress: () => navigation.navigate('AddFriend') },
    { icon: 'qr-code-scanner', label: t('devices.scan'), onPress: () => navigation.navigate('ScanQr') },
  ];

  return (
    <Screen
      hasBottomInset={false}
      header={
        <>
          <Header
            hasBackButton={false}
            actions={
              <>
                <ScanQrButton />
                <HeaderMenu icon="add" label={t('chats.new')} items={menuItems} />
              </>
            }
          >
            <SearchPill />
          </Header>
          <UnsentBanner />
        </>
      }
    >
      <ChatList />
    </Screen>
  );
}
