import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsScreen } from '@/components/account/SettingsScreen';
import { SettingSwitchRow } from '@/components/account/SettingSwitchRow';
import { Card } from '@/components/ui/Card';
import { CardNote } from '@/components/ui/CardNote';
import { CardRow } from '@/components/ui/CardRow';
import { useAccount } from '@/hooks/account/useAccount';
import { useBlockedUsers } from '@/hooks/contacts/useBlocks';
import type { ScreenProps } from '@/navigation/routes';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const { data: blockedUsers } = useBlockedUsers();
  return (
    <SettingsScreen title={t('me.privacy.title')}>
      <Card>
        <SettingSwitchRow
          name="discoverableByPhone"
          icon="phone"
          tileColor="tile-green"
          label={t('auth.signUp.discoverable')}
        />
      </Card>
      <CardNote>{t(account?.hasPhoneNumber ? 'me.privacy.discoverableNote' : 'me.privacy.noPhoneNote')}</CardNote>
      <Card>
        <SettingSwitchRow
          name="sharesLastSeen"
          icon="schedule"
          tileColor="tile-amber"
          label={t('me.privacy.lastSeen')}
        />
      </Card>
      <CardNote>{t('me.privacy.lastSeenNote')}</CardNote>
      <Card>
        <SettingSwitchRow
          name="sharesReadReceipts"
          icon="done-all"
          tileColor="tile-blue"
          label={t('me.privacy.readReceipts')}
        />
      </Card>
      <CardNote>{t('me.privacy.readReceiptsNote')}</CardNote>
      <Card>
        <CardRow
          icon="block"
          tileColor="tile-red"
          label={t('me.privacy.blockedUsers')}
          value={blockedUsers?.length.toString()}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </Card>
    </SettingsScreen>
  );
}
