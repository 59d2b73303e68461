import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/ui/CardRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { unsentCount, signOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <CardRow icon="logout" label={t('me.signOut.action')} isDestructive onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('me.signOut.title')}
          description={unsentCount > 0 ? t('me.signOut.unsent', { count: unsentCount }) : t('me.signOut.description')}
          confirmLabel={t('me.signOut.action')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
