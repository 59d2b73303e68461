import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppearanceOption } from '@/components/account/AppearanceOption';
import { SettingsScreen } from '@/components/account/SettingsScreen';
import { Card } from '@/components/ui/Card';
import { CardNote } from '@/components/ui/CardNote';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsScreen title={t('me.appearance.title')}>
      <Card>
        <View role="radiogroup" className="flex-row justify-center gap-3 p-4">
          <AppearanceOption mode="system" />
          <AppearanceOption mode="light" />
          <AppearanceOption mode="dark" />
        </View>
      </Card>
      <CardNote>{t('me.appearance.note')}</CardNote>
    </SettingsScreen>
  );
}
