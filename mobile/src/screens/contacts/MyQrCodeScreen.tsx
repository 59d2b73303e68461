import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileQrCard } from '@/components/qr/ProfileQrCard';
import { Header } from '@/components/ui/Header';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';

export function MyQrCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  return (
    <Screen background="grouped" header={<Header title={t('contacts.qr.myCode')} />}>
      {accountQuery.data ? <ProfileQrCard user={accountQuery.data} /> : <QueryFallback query={accountQuery} />}
    </Screen>
  );
}
