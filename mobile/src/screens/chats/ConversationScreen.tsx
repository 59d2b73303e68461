import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Composer } from '@/components/composer/Composer';
import { ConversationHeader } from '@/components/conversation/ConversationHeader';
import { MessageList } from '@/components/conversation/MessageList';
import { TimelineFallback } from '@/components/conversation/TimelineFallback';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useConversation } from '@/hooks/conversation/useConversation';
import { useTimeline } from '@/hooks/conversation/useTimeline';
import type { ScreenProps } from '@/navigation/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const { timeline, isCached, retryLoading } = useTimeline(conversationId);

  return (
    <Screen
      background="messages"
      hasBottomInset={false}
      header={conversation ? <ConversationHeader conversation={conversation} /> : <Header />}
    >
      {conversation && isCached ? (
        <>
          <View className="flex-1">{timeline && <MessageList conversation={conversation} timeline={timeline} />}</View>
          <Composer conversationId={conversationId} />
        </>
      ) : (
        <TimelineFallback onRetry={retryLoading} />
      )}
    </Screen>
  );
}
