import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarButton } from '@/components/ui/AvatarButton';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

/** An avatar that opens the user's timeline. */
export function AvatarLink({ user, size }: { user: UserProfile; size: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  return (
    <AvatarButton
      user={user}
      size={size}
      role="link"
      label={t('moments.openTimeline', { name: getUserName(user) })}
      onPress={() => navigation.navigate('UserMoments', { userId: user.id }, { pop: true })}
    />
  );
}
