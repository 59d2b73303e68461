import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { LanguageOptions } from '@/components/account/LanguageOptions';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountUpdate } from '@/hooks/account/useAccount';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';
import { findClosestLanguage } from '@/utils/languages';

export function ChooseLanguageScreen({ navigation }: ScreenProps<'ChooseLanguage'>): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const [preferredLanguage, setPreferredLanguage] = useState(() =>
    findClosestLanguage(account?.preferredLanguage ?? ''),
  );
  const isCompact = useIsShortWindow();
  const update = useAccountUpdate();
  const errorText = useErrorText(update.error);

  return (
    <Screen>
      <ScrollView contentContainerClassName={`w-full max-w-form self-center px-2 ${isCompact ? 'pt-6' : 'pt-20'}`}>
        <View className="px-4 pb-2">
          <AuthHeading signUpStep={3} title={t('auth.language.title')}>
            {t('auth.language.description')}
          </AuthHeading>
          {account && (
            <View className="flex-row items-center gap-3 rounded-2xl bg-primary-soft px-4 py-3">
              <Icon name="badge" color="link" />
              <View className="flex-1">
                <Text weight="medium">{t('auth.language.yourId', { numericId: account.numericId })}</Text>
                <Text variant="preview" color="text-secondary">
                  {t('auth.language.yourIdHint')}
                </Text>
              </View>
            </View>
          )}
        </View>
        <LanguageOptions selectedTag={preferredLanguage} onSelect={setPreferredLanguage} />
      </ScrollView>
      <View className="w-full max-w-form self-center border-t border-border px-6 pb-4">
        <InlineError text={errorText} />
        <Button
          label={t('auth.language.start')}
          isBusy={update.isPending}
          onPress={() => update.mutate({ preferredLanguage }, { onSuccess: () => navigation.replace('Tabs') })}
          className="mt-3"
        />
      </View>
    </Screen>
  );
}
