import type { UserProfile } from '@tern/protocol';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { usePresence, usePresenceText } from '@/hooks/contacts/usePresence';

export const ContactRow = memo(function ContactRow({ user }: { user: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  return (
    <ListRow
      leading={<Avatar user={user} size={44} isOnline={usePresence(user.id)?.isOnline} />}
      title={getUserName(user)}
      subtitle={usePresenceText(user.id) ?? t('common.userId', { numericId: user.numericId })}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
});
