import type { Account } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { useAppearance } from '@/hooks/account/useAppearance';
import { usePhoneStorageUsage } from '@/hooks/account/useStorageUsage';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { formatFileSize } from '@/i18n/formatFileSize';
import { useAppLanguage } from '@/i18n/LanguageContext';
import { findClosestLanguage, NATIVE_LANGUAGE_NAMES } from '@/utils/languages';

export function SettingsCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { mode } = useAppearance();
  const { language } = useAppLanguage();
  const { totalBytes } = usePhoneStorageUsage();
  return (
    <Card>
      <CardRow
        icon="language"
        label={t('me.appLanguage.title')}
        value={NATIVE_LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('AppLanguage')}
      />
      <CardRow
        icon="translate"
        tileColor="tile-amber"
        label={t('me.translationLanguage.title')}
        value={NATIVE_LANGUAGE_NAMES[findClosestLanguage(account.preferredLanguage)]}
        onPress={() => navigation.navigate('TranslationLanguage')}
      />
      <CardRow
        icon="notifications"
        tileColor="tile-red"
        label={t('me.notifications.title')}
        value={t(account.showsNotifications ? 'me.notifications.on' : 'me.notifications.off')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <CardRow
        icon="lock"
        tileColor="tile-green"
        label={t('me.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <CardRow
        icon="dark-mode"
        tileColor="tile-indigo"
        label={t('me.appearance.title')}
        value={t(`me.appearance.${mode}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <CardRow
        icon="pie-chart"
        tileColor="tile-cyan"
        label={t('me.storage.title')}
        value={formatFileSize(t, totalBytes)}
        onPress={() => navigation.navigate('Storage')}
      />
    </Card>
  );
}
