import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { useUserProfile } from '@/hooks/contacts/useUserProfile';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useGroupSenderId } from '@/hooks/groups/useGroupSenderId';

/** Indents other members' messages in a group, and shows the sender beside the last one of a run. */
export function SenderAvatar({ item }: { item: MessageItem }): ReactNode {
  const navigation = useAppNavigation();
  const getUserName = useGetUserName();
  const senderId = useGroupSenderId(item);
  const sender = useUserProfile(senderId);
  if (!senderId) {
    return null;
  }
  return (
    <View className="w-10 items-start">
      {sender && item.isRunEnd && (
        <Pressable
          role="button"
          aria-label={getUserName(sender)}
          hitSlop={6}
          onPress={() => navigation.navigate('Profile', { userId: senderId })}
          className="active:opacity-70"
        >
          <Avatar user={sender} size={32} />
        </Pressable>
      )}
    </View>
  );
}
