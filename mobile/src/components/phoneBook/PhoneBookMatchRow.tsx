import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendRequestButtons } from '@/components/contacts/FriendRequestButtons';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useRelation } from '@/hooks/contacts/useRelation';
import type { PhoneBookMatch } from '@/services/friends/matchPhoneBook';

import { AddFriendButton } from './AddFriendButton';

const STATUS_KEYS = {
  self: 'contacts.relation.self',
  friend: 'contacts.requests.status.accepted',
  pending: 'contacts.phoneBook.requested',
  blocked: 'contacts.blocking.status',
} as const;

export function PhoneBookMatchRow({ match: { entryName, user } }: { match: PhoneBookMatch }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const relation = useRelation(user.id);
  const rowProps = {
    leading: <Avatar user={user} />,
    title: entryName,
    subtitle: t('contacts.phoneBook.profileName', { name: getUserName(user) }),
    onPress: () => navigation.navigate('Profile', { userId: user.id }),
  };

  if (relation.type === 'stranger') {
    return <ListRow {...rowProps} actions={<AddFriendButton key={user.id} userId={user.id} />} />;
  }
  if (relation.type === 'pending' && relation.request.direction === 'received') {
    return <ListRow {...rowProps} actions={<FriendRequestButtons key={user.id} request={relation.request} />} />;
  }
  const status = (
    <Text variant="preview" color="text-secondary">
      {t(STATUS_KEYS[relation.type])}
    </Text>
  );
  return <ListRow {...rowProps} trailing={status} />;
}
