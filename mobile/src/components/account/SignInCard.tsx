import type { Account } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useCapabilities } from '@/hooks/app/useCapabilities';

/** The phone number cannot be shown, because the server stores only its HMAC. */
export function SignInCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const capabilities = useCapabilities();
  return (
    <Card title={t('account.signIn')}>
      {capabilities?.sms && (
        <CardRow
          icon="phone"
          tileColor="tile-green"
          label={t('auth.phone')}
          value={t(account.hasPhoneNumber ? 'account.verified' : 'account.add')}
          onPress={() => navigation.navigate('ChangeAddress', { kind: 'phone' })}
        />
      )}
      <CardRow
        icon="alternate-email"
        tileColor="tile-amber"
        label={t('auth.email')}
        value={account.email ?? t('account.add')}
        onPress={() => navigation.navigate('ChangeAddress', { kind: 'email' })}
      />
      <CardRow
        icon="lock"
        tileColor="tile-slate"
        label={t('account.changePassword.action')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
    </Card>
  );
}
