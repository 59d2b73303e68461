import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDialog } from '@/components/ui/PermissionDialog';

export function GalleryDeniedDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <PermissionDialog
      title={t('files.galleryDeniedTitle')}
      description={t('files.galleryDeniedDescription')}
      onClose={onClose}
    />
  );
}
