import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';

import { SavedMessagesAvatar } from '@/components/account/SavedMessagesAvatar';
import { GroupAvatar } from '@/components/groups/GroupAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { usePresence } from '@/hooks/contacts/usePresence';

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: number;
  showsPresence?: boolean;
}

export function ConversationAvatar({
  conversation: { type, group, peer },
  size,
  showsPresence = true,
}: ConversationAvatarProps): ReactNode {
  const presence = usePresence(peer?.id);
  if (type === 'self') {
    return <SavedMessagesAvatar size={size} />;
  }
  if (group) {
    return <GroupAvatar group={group} size={size} />;
  }
  return peer && <Avatar user={peer} size={size} isOnline={showsPresence && presence?.isOnline} />;
}
