import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { GroupCallBanner } from '@/components/calls/GroupCallBanner';
import { Composer } from '@/components/composer/Composer';
import { PanelAvoidingView } from '@/components/composer/PanelAvoidingView';
import { DirectChatGate } from '@/components/contacts/DirectChatGate';
import { MessageLayers } from '@/components/conversation/actions/MessageLayers';
import { ConversationHeader } from '@/components/conversation/ConversationHeader';
import { MessageList } from '@/components/conversation/MessageList';
import { TimelineFallback } from '@/components/conversation/TimelineFallback';
import { TimelineSkeleton } from '@/components/conversation/TimelineSkeleton';
import { GroupChatGate } from '@/components/groups/GroupChatGate';
import { ConversationSearchHeader } from '@/components/search/ConversationSearchHeader';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useClearUnreadMark } from '@/hooks/chats/useClearUnreadMark';
import { ConversationViewContext, useCreateConversationView } from '@/hooks/conversation/conversationView';
import { useConversation } from '@/hooks/conversation/useConversation';
import { useTimeline } from '@/hooks/conversation/useTimeline';
import { useCachedTranslations } from '@/hooks/translation/useCachedTranslations';
import { useInterruptVoiceOnBlur } from '@/hooks/voice/useInterruptVoiceOnBlur';
import type { ScreenProps } from '@/navigation/routes';

export function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId, focusSeq, isSearching } = route.params;
  useClearUnreadMark(conversationId);
  useCachedTranslations(conversationId);
  useInterruptVoiceOnBlur();
  const conversation = useConversation(conversationId);
  const { timeline, isCached, retryLoading } = useTimeline(conversationId);
  const viewStore = useCreateConversationView(conversationId);
  const isMenuOpen = useStore(viewStore, (view) => view.layer === 'menu');

  useEffect(() => {
    if (focusSeq !== undefined) {
      viewStore.setState({ jump: { seq: focusSeq } });
      navigation.setParams({ focusSeq: undefined });
    }
  }, [focusSeq, navigation, viewStore]);

  const titleHeader = conversation ? <ConversationHeader conversation={conversation} /> : <Header />;
  return (
    <ConversationViewContext value={viewStore}>
      <View aria-hidden={isMenuOpen} collapsable={false} className="flex-1">
        <Screen
          background="messages"
          hasBottomInset={false}
          header={isSearching ? <ConversationSearchHeader conversationId={conversationId} /> : titleHeader}
        >
          {conversation && isCached ? (
            <>
              <GroupCallBanner conversation={conversation} />
              <View className="flex-1 overflow-hidden" onTouchEnd={() => viewStore.setState({ panel: null })}>
                <PanelAvoidingView style={{ flex: 1 }}>
                  {timeline ? <MessageList conversation={conversation} timeline={timeline} /> : <TimelineSkeleton />}
                </PanelAvoidingView>
              </View>
              <DirectChatGate conversation={conversation}>
                <GroupChatGate conversation={conversation}>
                  <Composer conversation={conversation} />
                </GroupChatGate>
              </DirectChatGate>
            </>
          ) : (
            <TimelineFallback onRetry={retryLoading} />
          )}
        </Screen>
      </View>
      <MessageLayers />
    </ConversationViewContext>
  );
}
