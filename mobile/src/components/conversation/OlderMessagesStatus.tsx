import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { useTheme } from '@/theme/theme';

interface OlderMessagesStatusProps {
  hasOlderMessages: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Its height is the same in every state, so that the messages under it do not shift. */
export function OlderMessagesStatus({ hasOlderMessages, hasFailed, onRetry }: OlderMessagesStatusProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="h-11 items-center justify-center">
      {hasOlderMessages && hasFailed && (
        <TextButton label={t('conversation.olderFailed')} variant="subtitle" onPress={onRetry} />
      )}
      {hasOlderMessages && !hasFailed && <ActivityIndicator aria-label={t('common.loading')} color={colors.icon} />}
    </View>
  );
}
