import type { Device } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraDeniedDialog } from '@/components/photos/CameraDeniedDialog';
import { Button } from '@/components/ui/Button';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useSendToDevice } from '@/hooks/devices/useSendToDevice';

export function TransferButton({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { pickDocuments, photoPicker, isPicking } = useSendToDevice(device.id);
  const isOffline = useConnectionStatus() === 'offline';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Button
        isSmall
        variant="secondary"
        label={t('devices.transfers.transfer')}
        isDisabled={isOffline}
        isBusy={isPicking}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('devices.transfers.transferTo', { name: device.name })}
          items={[
            { icon: 'insert-drive-file', label: t('devices.transfers.sendFile'), onPress: pickDocuments },
            {
              icon: 'image',
              label: t('devices.transfers.sendPhoto'),
              onPress: () => photoPicker.pickPhotos('library'),
            },
            { icon: 'photo-camera', label: t('photos.camera'), onPress: () => photoPicker.pickPhotos('camera') },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <CameraDeniedDialog picker={photoPicker} />
    </>
  );
}
