import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useConversationSubtitle } from '@/hooks/chats/useConversationSubtitle';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';

import { HighlightedText } from './HighlightedText';

export function ChatResultRow({ conversation, query }: { conversation: Conversation; query: string }): ReactNode {
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  return (
    <ListRow
      leading={<ConversationAvatar conversation={conversation} />}
      title={<HighlightedText text={getConversationTitle(conversation)} query={query} />}
      subtitle={useConversationSubtitle(conversation)}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
    />
  );
}
