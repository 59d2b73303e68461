import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

/** An avatar that opens the user's timeline. */
export function AvatarLink({ user, size }: { user: UserProfile; size: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  return (
    <Pressable
      role="link"
      aria-label={t('moments.openTimeline', { name: getUserName(user) })}
      hitSlop={6}
      onPress={() => navigation.navigate('UserMoments', { userId: user.id }, { pop: true })}
      className="self-start active:opacity-70"
    >
      <Avatar user={user} size={size} />
    </Pressable>
  );
}
