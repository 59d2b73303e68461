import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSetBlocked } from '@/hooks/contacts/useBlocks';

export function UnblockButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate: setBlocked, isPending } = useSetBlocked(userId);
  return (
    <Button
      label={t('contacts.blocking.unblock')}
      variant="secondary"
      isSmall
      isBusy={isPending}
      onPress={() => setBlocked(false)}
    />
  );
}
