import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDialog } from '@/components/ui/PermissionDialog';
import type { PhotoPickerControl } from '@/hooks/photos/usePhotoPicker';

/** Renders nothing until `picker` has been refused the camera. */
export function CameraDeniedDialog({ picker }: { picker: PhotoPickerControl }): ReactNode {
  const { t } = useTranslation();
  if (!picker.isCameraDenied) {
    return null;
  }
  return (
    <PermissionDialog
      title={t('photos.cameraDenied.title')}
      description={t('photos.cameraDenied.description')}
      onClose={picker.closeCameraDenied}
    />
  );
}
