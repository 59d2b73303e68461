import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';

interface OlderMessagesStatusProps {
  hasOlderMessages: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Its height is the same in every state, so that the messages under it do not shift. */
export function OlderMessagesStatus({ hasOlderMessages, hasFailed, onRetry }: OlderMessagesStatusProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 items-center justify-center px-4">
      {hasOlderMessages && hasFailed && (
        <TextButton label={t('conversation.olderFailed')} variant="subtitle" color="link-strong" onPress={onRetry} />
      )}
      {hasOlderMessages && !hasFailed && <Spinner />}
    </View>
  );
}
