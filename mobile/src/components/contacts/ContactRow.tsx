import type { UserProfile } from '@tern/protocol';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallButtons } from '@/components/calls/CallButtons';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useIsBlocked } from '@/hooks/contacts/useBlocks';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { usePresence, usePresenceText } from '@/hooks/contacts/usePresence';

export const ContactRow = memo(function ContactRow({ user }: { user: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const isBlocked = useIsBlocked(user.id);
  const presenceText = usePresenceText(user.id) ?? t('common.userId', { numericId: user.numericId });
  return (
    <ListRow
      leading={<Avatar user={user} size={44} isOnline={usePresence(user.id)?.isOnline} />}
      title={getUserName(user)}
      subtitle={isBlocked ? t('contacts.blocking.status') : presenceText}
      actions={
        !isBlocked && (
          <View className="-me-2.5 flex-row">
            <CallButtons target={{ userId: user.id }} name={getUserName(user)} />
          </View>
        )
      }
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
});
