import { isPendingTransfer, type DeviceTransfer } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AttachmentImage } from '@/components/media/AttachmentImage';
import { FileName } from '@/components/media/FileName';
import { FileTypeTile } from '@/components/media/FileTypeTile';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useDeviceTransferActions } from '@/hooks/devices/useDeviceTransfers';
import { useTransferSummary } from '@/hooks/devices/useTransferSummary';

import { TileRow } from './TileRow';

export function TransferRow({ transfer, onPress }: { transfer: DeviceTransfer; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { attachment } = transfer;
  const { stage, statusText, progress, canOpen, canRetry } = useTransferSummary(transfer);
  const { openTransfer, cancelTransfer, retryTransfer } = useDeviceTransferActions(transfer);
  const hasFailed = stage === 'downloadFailed' || (transfer.status === 'failed' && stage !== 'cancelled');

  function renderAction(): ReactNode {
    if (canRetry) {
      return <Button isSmall variant="secondary" label={t('common.retry')} onPress={retryTransfer} className="me-3" />;
    }
    if (stage === 'received') {
      const label = t('devices.transfers.open');
      return <Button isSmall variant="secondary" label={label} onPress={openTransfer} className="me-3" />;
    }
    if (isPendingTransfer(transfer) && stage !== 'queued') {
      return <IconButton icon="close" label={t('devices.transfers.cancel')} onPress={cancelTransfer} />;
    }
    return null;
  }

  const thumbnail = (
    <View className="size-11 overflow-hidden rounded-[11px] bg-input-background">
      <AttachmentImage attachment={attachment} />
    </View>
  );
  return (
    <TileRow
      tile={attachment.kind === 'photo' && canOpen ? thumbnail : <FileTypeTile file={attachment} />}
      trailing={
        <>
          {stage === 'queued' && <Icon name="schedule" size={22} />}
          {stage === 'delivered' && <Icon name="check-circle" size={22} color="tile-green" />}
        </>
      }
      actions={renderAction()}
      onPress={onPress}
    >
      <FileName fileName={attachment.fileName} />
      {progress !== undefined && (
        <View className="my-1 self-stretch">
          <ProgressBar progress={progress} label={attachment.fileName} />
        </View>
      )}
      <Text variant="subtitle" color={hasFailed ? 'danger' : 'text-secondary'} numberOfLines={2}>
        {statusText}
      </Text>
    </TileRow>
  );
}
