import { isVideo, type Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFileControl } from '@/hooks/files/useFileControl';
import { describeFile, describeProgress } from '@/i18n/describeFile';

import { FileName } from './FileName';
import { FileTypeTile } from './FileTypeTile';
import { TransferRing } from './TransferRing';

interface FileRowProps {
  attachment: Attachment;
  /** Shown at the end of the second line. */
  meta?: ReactNode;
}

/** A file's type, name, size and progress. A tap downloads it, or opens it once it is on the phone. */
export function FileRow({ attachment, meta }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLocal, activeTransfer, hasDownloadFailed, label, handlePress, cancelTransfer } = useFileControl(attachment);
  const details = activeTransfer ? describeProgress(t, activeTransfer) : describeFile(t, attachment);
  return (
    // The whole row takes a tap. For a screen reader only the tile is the button, so that the text stays readable.
    <Pressable accessible={false} onPress={handlePress} className="flex-row items-center gap-2.5 active:opacity-70">
      {activeTransfer ? (
        <TransferRing transfer={activeTransfer} variant="filled" onCancel={cancelTransfer} />
      ) : (
        <Pressable role="button" aria-label={label} onPress={handlePress} className="active:opacity-70">
          <FileTypeTile file={attachment} />
        </Pressable>
      )}
      <View className="shrink grow">
        <View className="flex-row items-center justify-between gap-3">
          <View className="shrink">
            <FileName fileName={attachment.fileName} />
          </View>
          {!isLocal && !activeTransfer && !isVideo(attachment) && (
            <Icon name={hasDownloadFailed ? 'refresh' : 'file-download'} size={22} />
          )}
        </View>
        <View className="mt-0.5 flex-row flex-wrap items-end justify-end gap-x-3">
          <Text
            variant="caption"
            color={hasDownloadFailed ? 'danger-strong' : 'text-secondary'}
            className="shrink grow"
          >
            {hasDownloadFailed ? t('files.downloadFailed') : details}
          </Text>
          {meta}
        </View>
      </View>
    </Pressable>
  );
}
