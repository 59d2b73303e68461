import type { Conversation } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';

import { useIsBlocked } from '@/hooks/contacts/useBlocks';

import { DirectChatNotice } from './DirectChatNotice';

/** Renders the composer in `children`, or in a direct chat that is closed to messages, the reason. */
export function DirectChatGate({
  conversation,
  children,
}: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { peer, canSend } = conversation;
  const isBlocked = useIsBlocked(peer?.id);
  return peer && (isBlocked || !canSend) ? <DirectChatNotice peer={peer} /> : children;
}
