import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { usePresence } from '@/hooks/contacts/usePresence';

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: number;
}

export function ConversationAvatar({ conversation: { peer }, size }: ConversationAvatarProps): ReactNode {
  const presence = usePresence(peer?.id);
  return peer && <Avatar user={peer} size={size} isOnline={presence?.isOnline} />;
}
