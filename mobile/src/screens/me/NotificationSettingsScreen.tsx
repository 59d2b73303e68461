import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsScreen } from '@/components/account/SettingsScreen';
import { SettingSwitchRow } from '@/components/account/SettingSwitchRow';
import { NotificationPermissionCard } from '@/components/notifications/NotificationPermissionCard';
import { Card } from '@/components/ui/Card';
import { CardNote } from '@/components/ui/CardNote';
import { useAccount } from '@/hooks/account/useAccount';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  return (
    <SettingsScreen title={t('me.notifications.title')}>
      <NotificationPermissionCard />
      <Card>
        <SettingSwitchRow
          name="showsNotifications"
          icon="notifications"
          tileColor="tile-red"
          label={t('me.notifications.show')}
        />
      </Card>
      <CardNote>{t('me.notifications.showNote')}</CardNote>
      {account?.showsNotifications && (
        <>
          <Card>
            <SettingSwitchRow
              name="playsNotificationSound"
              icon="volume-up"
              tileColor="tile-violet"
              label={t('me.notifications.sound')}
            />
            <SettingSwitchRow
              name="showsNotificationPreviews"
              icon="chat"
              tileColor="tile-blue"
              label={t('me.notifications.previews')}
            />
          </Card>
          <CardNote>{t('me.notifications.previewsNote')}</CardNote>
        </>
      )}
    </SettingsScreen>
  );
}
