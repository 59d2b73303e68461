import type { Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { describeProgress } from '@/i18n/describeFile';
import type { Transfer } from '@/stores/fileStore';

import { FileTypeTile } from './FileTypeTile';

interface DownloadProgressProps {
  attachment: Attachment;
  transfer: Transfer;
  onCancel: () => void;
}

/** Fills a screen while its file downloads. */
export function DownloadProgress({ attachment, transfer, onCancel }: DownloadProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-3 px-10">
      <FileTypeTile file={attachment} size={72} />
      <View className="mt-3 w-full max-w-[240px]">
        <ProgressBar progress={transfer.transferredBytes / attachment.sizeBytes} label={t('files.downloading')} />
      </View>
      <Text variant="preview" color="text-secondary">
        {describeProgress(t, transfer)}
      </Text>
      <Button label={t('files.cancelDownload')} variant="neutral" isSmall onPress={onCancel} />
    </View>
  );
}
