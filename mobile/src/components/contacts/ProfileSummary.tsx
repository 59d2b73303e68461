import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

interface ProfileSummaryProps {
  user: UserProfile;
  trailing?: ReactNode;
}

/** The top of a profile card: avatar, name and ID. */
export function ProfileSummary({ user, trailing }: ProfileSummaryProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  return (
    <View className="flex-row items-center gap-3.5">
      <Avatar user={user} size={64} />
      <View className="flex-1 items-start">
        <Text variant="title" weight="bold" numberOfLines={2}>
          {getUserName(user)}
        </Text>
        <Text variant="preview" color="text-secondary">
          {t('common.userId', { numericId: user.numericId })}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
