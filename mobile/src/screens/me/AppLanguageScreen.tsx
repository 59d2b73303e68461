import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Header } from '@/components/ui/Header';
import { OptionRow } from '@/components/ui/OptionRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLanguageSetting } from '@/hooks/account/useLanguageSetting';
import { APP_LANGUAGES, getLanguageDirection, type AppLanguage } from '@/i18n/appLanguages';
import { useAppLanguage } from '@/i18n/LanguageContext';
import { NATIVE_LANGUAGE_NAMES } from '@/utils/languages';

export function AppLanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const { systemLanguage, saveOverride } = useLanguageSetting();
  const { language, languageOverride } = useAppLanguage();
  const [unconfirmedOverride, setUnconfirmedOverride] = useState<AppLanguage | null>();

  function selectOverride(override: AppLanguage | null): void {
    if (getLanguageDirection(override ?? systemLanguage) === getLanguageDirection(language)) {
      saveOverride(override);
    } else {
      setUnconfirmedOverride(override);
    }
  }

  return (
    <Screen header={<Header title={t('me.appLanguage.title')} />}>
      <ScrollView>
        <Text variant="preview" color="text-secondary" className="bg-surface px-4 py-3">
          {t('me.appLanguage.description')}
        </Text>
        <View role="radiogroup">
          <OptionRow
            type="radio"
            title={t('me.appLanguage.system')}
            subtitle={NATIVE_LANGUAGE_NAMES[systemLanguage]}
            isSelected={languageOverride === null}
            onPress={() => selectOverride(null)}
          />
          {APP_LANGUAGES.map((tag) => (
            <OptionRow
              type="radio"
              key={tag}
              title={NATIVE_LANGUAGE_NAMES[tag]}
              subtitle={t(`languages.${tag}`)}
              isSelected={languageOverride === tag}
              onPress={() => selectOverride(tag)}
            />
          ))}
        </View>
      </ScrollView>
      {unconfirmedOverride !== undefined && (
        <ConfirmDialog
          title={t('me.appLanguage.restartTitle')}
          description={t('me.appLanguage.restartDescription')}
          confirmLabel={t('me.appLanguage.restart')}
          isDestructive={false}
          onConfirm={() => saveOverride(unconfirmedOverride)}
          onClose={() => setUnconfirmedOverride(undefined)}
        />
      )}
    </Screen>
  );
}
