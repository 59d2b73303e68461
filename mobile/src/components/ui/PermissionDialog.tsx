import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSettings } from '@/hooks/app/useOpenSettings';

import { ConfirmDialog } from './ConfirmDialog';

interface PermissionDialogProps {
  title: string;
  /** Says what the permission is needed for. */
  description: string;
  onClose: () => void;
}

export function PermissionDialog(props: PermissionDialogProps): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <ConfirmDialog {...props} confirmLabel={t('files.openSettings')} isDestructive={false} onConfirm={openSettings} />
  );
}
