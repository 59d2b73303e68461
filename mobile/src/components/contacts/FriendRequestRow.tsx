import type { FriendRequest } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

import { FriendRequestButtons } from './FriendRequestButtons';

export function FriendRequestRow({ request }: { request: FriendRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const { id, user, note, status } = request;
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={getUserName(user)}
      subtitle={note || t('common.userId', { numericId: user.numericId })}
      trailing={
        status !== 'pending' && (
          <Text variant="preview" color="text-secondary">
            {t(`contacts.requests.status.${status}`)}
          </Text>
        )
      }
      actions={status === 'pending' && <FriendRequestButtons key={id} request={request} />}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
}
