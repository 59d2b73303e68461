import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

export function ScanQrButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="qr-code-scanner"
      label={t('contacts.qr.scanTitle')}
      onPress={() => navigation.navigate('ScanQr')}
    />
  );
}
