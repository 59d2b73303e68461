import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProfileCard } from '@/components/account/ProfileCard';
import { SettingsCard } from '@/components/account/SettingsCard';
import { SignOutRow } from '@/components/account/SignOutRow';
import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useOwnUserId } from '@/hooks/account/useAccount';
import { useOpenSavedMessages } from '@/hooks/account/useOpenSavedMessages';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useDevices } from '@/hooks/devices/useDevices';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const userId = useOwnUserId();
  const { data: account } = useAccount();
  const { data: devices } = useDevices();
  const openSavedMessages = useOpenSavedMessages();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen
      background="grouped"
      hasBottomInset={false}
      header={
        <View style={{ paddingTop: insets.top }}>
          <OfflineBanner />
        </View>
      }
    >
      <ScrollView ref={scrollRef} contentContainerClassName="pb-4">
        {account && <ProfileCard account={account} />}
        <Card>
          <CardRow
            icon="camera"
            tileColor="tile-rose"
            label={t('me.myMoments')}
            onPress={() => navigation.navigate('UserMoments', { userId })}
          />
          <CardRow
            icon="bookmark"
            tileColor="tile-teal"
            label={t('me.savedMessages.title')}
            onPress={openSavedMessages}
          />
          <CardRow
            icon="devices"
            label={t('devices.title')}
            value={devices?.length.toString()}
            onPress={() => navigation.navigate('MyDevices')}
          />
        </Card>
        {account && <SettingsCard account={account} />}
        <Card>
          <SignOutRow />
          <CardRow
            icon="delete-forever"
            label={t('account.deleteAccount.action')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}
