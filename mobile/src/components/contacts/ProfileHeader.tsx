import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { usePresenceText } from '@/hooks/contacts/usePresence';

import { Cover } from './Cover';
import { COVER_HEIGHT } from './CoverControls';

export function ProfileHeader({ user }: { user: UserProfile }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getUserName = useGetUserName();
  const name = getUserName(user);
  const details = [t('common.userId', { numericId: user.numericId }), usePresenceText(user.id)];

  return (
    <View>
      <Cover user={user} height={COVER_HEIGHT + insets.top} />
      <View className="-mt-14 items-center px-6 pb-1">
        <View className="rounded-full bg-grouped-background p-1">
          <Avatar user={user} size={96} />
        </View>
        <Text role="heading" variant="profileName" weight="bold" className="mt-1.5 text-center">
          {name}
        </Text>
        {!user.isDeleted && name !== user.displayName && (
          <Text variant="callout" className="text-center">
            {user.displayName}
          </Text>
        )}
        <Text variant="preview" color="text-secondary" className="mt-0.5 text-center">
          {user.isDeleted ? t('contacts.chatNotice.deleted') : details.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
