import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSettings } from '@/hooks/app/useOpenSettings';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface PermissionDeniedProps {
  icon: IconName;
  title: string;
  /** Says what the permission is needed for. */
  description: string;
}

export function PermissionDenied(props: PermissionDeniedProps): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return <EmptyState {...props} action={{ label: t('files.openSettings'), icon: 'settings', onPress: openSettings }} />;
}
