import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DestructiveRow } from '@/components/ui/DestructiveRow';
import { useIsBlocked, useSetBlocked } from '@/hooks/contacts/useBlocks';
import { useRemoveFriend } from '@/hooks/contacts/useContactMutations';
import { useContact } from '@/hooks/contacts/useContacts';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

/** Remove friend and Block, as far as they apply. */
export function EndRelationCard({ user }: { user: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const isFriend = useContact(user.id) !== undefined;
  const isBlocked = useIsBlocked(user.id);
  const { mutate: removeFriend } = useRemoveFriend(user.id);
  const { mutate: setBlocked } = useSetBlocked(user.id);

  if (isBlocked && !isFriend) {
    return null;
  }
  return (
    <Card>
      {isFriend && (
        <DestructiveRow
          icon="person-remove"
          label={t('contacts.removal.action')}
          dialog={{
            title: t('contacts.removal.title', { name: getUserName(user) }),
            description: t('contacts.removal.description'),
            confirmLabel: t('contacts.removal.confirm'),
          }}
          onConfirm={removeFriend}
        />
      )}
      {!isBlocked && (
        <DestructiveRow
          icon="block"
          label={t('contacts.blocking.block')}
          dialog={{
            title: t('contacts.blocking.confirmTitle', { name: getUserName(user) }),
            description: t('contacts.blocking.confirmDescription'),
            confirmLabel: t('contacts.blocking.block'),
          }}
          onConfirm={() => setBlocked(true)}
        />
      )}
    </Card>
  );
}
