import type { UserProfile } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

export const MEMBER_AVATAR_SIZE = 40;

interface MemberRowProps {
  member: UserProfile;
  isOwner?: boolean;
  onPress: (member: UserProfile) => void;
}

export function MemberRow({ member, isOwner = false, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  return (
    <ListRow
      leading={<Avatar user={member} size={MEMBER_AVATAR_SIZE} />}
      title={member.id === useOwnUserId() ? t('groups.you') : getUserName(member)}
      trailing={
        isOwner && (
          <View className="rounded-md bg-primary-soft px-2 py-0.5">
            <Text variant="caption" weight="medium" color="link-strong">
              {t('groups.owner')}
            </Text>
          </View>
        )
      }
      onPress={() => onPress(member)}
    />
  );
}
