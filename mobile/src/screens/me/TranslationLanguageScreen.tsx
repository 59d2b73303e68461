import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { LanguageOptions } from '@/components/account/LanguageOptions';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccountSetting } from '@/hooks/account/useAccountSetting';
import { findClosestLanguage } from '@/utils/languages';

export function TranslationLanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const [languageTag = '', setLanguageTag] = useAccountSetting('preferredLanguage');
  return (
    <Screen header={<Header title={t('me.translationLanguage.title')} />}>
      <ScrollView>
        <Text variant="preview" color="text-secondary" className="bg-surface px-4 py-3">
          {t('me.translationLanguage.description')}
        </Text>
        <LanguageOptions selectedTag={findClosestLanguage(languageTag)} onSelect={setLanguageTag} />
      </ScrollView>
    </Screen>
  );
}
