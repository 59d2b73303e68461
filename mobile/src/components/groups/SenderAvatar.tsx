import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AvatarButton } from '@/components/ui/AvatarButton';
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
  // The margin is the height that the reactions add below the bubble.
  const hasReactions = Boolean(item.message.reactions?.length);
  return (
    <View className={`w-10 items-start ${hasReactions ? 'mb-[19px]' : ''}`}>
      {sender && item.isRunEnd && (
        <AvatarButton
          user={sender}
          size={32}
          label={getUserName(sender)}
          onPress={() => navigation.navigate('Profile', { userId: senderId })}
        />
      )}
    </View>
  );
}
