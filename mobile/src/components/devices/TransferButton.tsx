import type { Device } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { CameraDeniedDialog } from '@/components/photos/CameraDeniedDialog';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useSendToDevice } from '@/hooks/devices/useSendToDevice';

/** In a narrower window, or with larger text, the label would crowd out the device's name. */
const LABEL_MIN_WINDOW_WIDTH = 340;

export function TransferButton({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { pickDocuments, photoPicker, isPicking } = useSendToDevice(device.id);
  const isOffline = useConnectionStatus() === 'offline';
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const isIconOnly = width / fontScale < LABEL_MIN_WINDOW_WIDTH;
  const label = t('devices.transfers.transfer');

  function openMenu(): void {
    setIsMenuOpen(true);
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="file-upload"
          variant="soft"
          label={label}
          isDisabled={isOffline || isPicking}
          onPress={openMenu}
        />
      ) : (
        <Button
          isSmall
          variant="secondary"
          label={label}
          isDisabled={isOffline}
          isBusy={isPicking}
          onPress={openMenu}
        />
      )}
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
