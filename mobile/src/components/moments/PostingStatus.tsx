import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useErrorText } from '@/hooks/app/useErrorText';
import { usePostingProgress } from '@/hooks/moments/useMomentDraft';

/** The progress of posting the draft, or why it failed. Renders nothing otherwise. */
export function PostingStatus({ onOpenDraft }: { onOpenDraft?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { status, error, progress, cancelPosting } = usePostingProgress();
  const isOffline = useConnectionStatus() === 'offline';
  const errorText = useErrorText(error);

  if (errorText) {
    return (
      <View className="mx-4 mt-3 flex-row items-center gap-3 rounded-2xl bg-danger-soft px-4 py-2.5">
        <Icon name="error" color="danger" />
        <View className="flex-1 items-start">
          <View accessible role="alert" className="max-w-full">
            <Text variant="preview" weight="medium">
              {t('moments.compose.failed')}
            </Text>
            <Text variant="subtitle" color="text-secondary">
              {errorText}
            </Text>
          </View>
          {onOpenDraft && (
            <TextButton
              label={t('moments.compose.openDraft')}
              variant="preview"
              onPress={onOpenDraft}
              className="-mb-2.5 -mt-1.5"
            />
          )}
        </View>
      </View>
    );
  }
  if (status === 'editing') {
    return null;
  }
  return (
    <View className="mx-4 mt-3 flex-row items-center gap-4 rounded-2xl bg-primary-soft px-4">
      <View className="flex-1 gap-2 py-3">
        <Text variant="preview" weight="medium">
          {t(isOffline ? 'files.waiting' : 'moments.compose.posting')}
        </Text>
        <ProgressBar progress={progress} label={t('moments.compose.posting')} />
      </View>
      {status === 'uploading' && <TextButton label={t('common.cancel')} variant="preview" onPress={cancelPosting} />}
    </View>
  );
}
