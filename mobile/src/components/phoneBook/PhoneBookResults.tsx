import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { InlineError } from '@/components/ui/InlineError';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useErrorText } from '@/hooks/app/useErrorText';
import { usePhoneBookMatches } from '@/hooks/contacts/usePhoneBookMatches';

import { PhoneBookMatchList } from './PhoneBookMatchList';

export function PhoneBookResults({ access }: { access: 'granted' | 'limited' }): ReactNode {
  const { t } = useTranslation();
  const { matches, isIncomplete, progress, error, runMatch, extendLimitedAccess } = usePhoneBookMatches(access);
  const errorText = useErrorText(error);

  if (errorText && !matches) {
    return <ErrorState description={errorText} onRetry={runMatch} />;
  }
  return (
    <>
      {access === 'limited' && (
        <View className="flex-row items-center gap-4 bg-primary-soft px-4 py-1.5">
          <Text variant="preview" className="flex-1" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t('contacts.phoneBook.limited')}
          </Text>
          <TextButton
            label={t('contacts.phoneBook.selectMore')}
            variant="preview"
            color="link-strong"
            onPress={extendLimitedAccess}
          />
        </View>
      )}
      <View className="min-h-12 justify-center border-b border-border bg-surface px-4">
        {matches && progress === undefined ? (
          <View className="flex-row items-center gap-4">
            <Text
              role="heading"
              variant="preview"
              weight="medium"
              className="flex-1"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('contacts.phoneBook.matchCount', { count: matches.length })}
            </Text>
            <TextButton label={t('contacts.phoneBook.checkAgain')} variant="preview" onPress={runMatch} />
          </View>
        ) : (
          <View className="gap-1.5 py-2">
            <Text variant="preview" weight="medium" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {t('contacts.phoneBook.matching')}
            </Text>
            <ProgressBar progress={progress ?? 0} label={t('contacts.phoneBook.matching')} />
          </View>
        )}
      </View>
      <View className="px-4">
        <InlineError text={errorText ?? (isIncomplete ? t('contacts.phoneBook.incomplete') : undefined)} />
      </View>
      {matches ? <PhoneBookMatchList matches={matches} /> : <Skeleton />}
    </>
  );
}
