import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

export function NoTransfers({ deviceCount }: { deviceCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (deviceCount > 1) {
    return (
      <EmptyState
        icon="swap-horiz"
        title={t('devices.transfers.emptyTitle')}
        description={t('devices.transfers.emptyDescription')}
      />
    );
  }
  return (
    <EmptyState
      icon="devices"
      title={t('devices.transfers.singleDeviceTitle')}
      description={t('devices.transfers.singleDeviceDescription')}
      action={{ label: t('devices.scan'), icon: 'qr-code-scanner', onPress: () => navigation.navigate('ScanQr') }}
    />
  );
}
