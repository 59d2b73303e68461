import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveRow } from '@/components/ui/DestructiveRow';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { unsentCount, signOut } = useSignOut();
  const label = t('me.signOut.action');
  const description = unsentCount > 0 ? t('me.signOut.unsent', { count: unsentCount }) : t('me.signOut.description');
  return (
    <DestructiveRow
      icon="logout"
      label={label}
      dialog={{ title: t('me.signOut.title'), description, confirmLabel: label }}
      onConfirm={signOut}
    />
  );
}
