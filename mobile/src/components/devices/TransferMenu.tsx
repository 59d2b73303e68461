import { isPendingTransfer, isVideo, type DeviceTransfer } from '@tern/protocol';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ForwardSheet } from '@/components/conversation/ForwardSheet';
import { GalleryDeniedDialog } from '@/components/media/GalleryDeniedDialog';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { MenuItem } from '@/components/ui/Menu';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDeviceTransferActions } from '@/hooks/devices/useDeviceTransfers';
import { useTransferSummary } from '@/hooks/devices/useTransferSummary';
import { useFileActions } from '@/hooks/files/useFileActions';

interface TransferMenuProps {
  transfer: DeviceTransfer;
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted after the menu closes, to show the dialog or sheet that an item opens. */
export function TransferMenu({ transfer, isOpen, onClose }: TransferMenuProps): ReactNode {
  const { t } = useTranslation();
  const { attachment, status } = transfer;
  const { canOpen, canRetry } = useTransferSummary(transfer);
  const { openTransfer, cancelTransfer, retryTransfer, deleteTransfer } = useDeviceTransferActions(transfer);
  const { shareFile, saveToGallery, isGalleryDenied, closeGalleryDenied } = useFileActions();
  const [layer, setLayer] = useState<'forward' | 'delete' | null>(null);
  const canSave = canOpen && (attachment.mimeType.startsWith('image/') || isVideo(attachment));
  const isOnServer = status === 'queued' || status === 'delivered';

  const items = compact<MenuItem | false>([
    canRetry && { icon: 'refresh', label: t('common.retry'), onPress: retryTransfer },
    canOpen && { icon: 'open-in-new', label: t('devices.transfers.open'), onPress: openTransfer },
    canOpen && { icon: 'share', label: t('devices.transfers.share'), onPress: () => shareFile(attachment) },
    canSave && { icon: 'file-download', label: t('devices.transfers.save'), onPress: () => saveToGallery(attachment) },
    isOnServer && { icon: 'shortcut', label: t('devices.transfers.forward'), onPress: () => setLayer('forward') },
    isPendingTransfer(transfer)
      ? { icon: 'close', label: t('devices.transfers.cancel'), isDestructive: true, onPress: cancelTransfer }
      : { icon: 'delete-outline', label: t('common.delete'), isDestructive: true, onPress: () => setLayer('delete') },
  ]);

  return (
    <>
      {isOpen && <MenuSheet title={attachment.fileName} items={items} onClose={onClose} />}
      {layer === 'forward' && (
        <ForwardSheet contents={[{ kind: attachment.kind, details: { attachment } }]} onClose={() => setLayer(null)} />
      )}
      {layer === 'delete' && (
        <ConfirmDialog
          title={t('devices.transfers.deleteTitle')}
          description={t('devices.transfers.deleteDescription', { fileName: attachment.fileName })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteTransfer}
          onClose={() => setLayer(null)}
        />
      )}
      {isGalleryDenied && <GalleryDeniedDialog onClose={closeGalleryDenied} />}
    </>
  );
}
