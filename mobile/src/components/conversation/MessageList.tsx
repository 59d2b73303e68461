import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Conversation, HistoryPage } from '@tern/protocol';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import type { TimelineItem } from '@/hooks/conversation/buildTimelineItems';
import { useMarkVisibleRead } from '@/hooks/conversation/useMarkVisibleRead';
import { useOlderMessages } from '@/hooks/conversation/useOlderMessages';
import { FOLLOW_THRESHOLD, useScrollToLatest } from '@/hooks/conversation/useScrollToLatest';
import { useTimelineItems } from '@/hooks/conversation/useTimelineItems';

import { DatePill } from './DatePill';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { TypingIndicator } from './TypingIndicator';
import { UnreadDivider } from './UnreadDivider';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: FOLLOW_THRESHOLD };
// FlashList learns its offset only from scroll events, so even a short list must overflow to report what is visible.
const CONTENT_STYLE = { paddingBottom: 2 };
const VIEWABILITY = { minimumViewTime: 150 };

interface MessageListProps {
  conversation: Conversation;
  timeline: HistoryPage;
}

function ChatScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardChatScrollView {...props} offset={useSafeAreaInsets().bottom} />;
}

function renderItem({ item }: ListRenderItemInfo<TimelineItem>): ReactElement {
  switch (item.type) {
    case 'date':
      return <DatePill timestamp={item.timestamp} />;
    case 'unread':
      return <UnreadDivider count={item.count} />;
    case 'message':
      return <MessageRow item={item} />;
  }
}

export function MessageList({ conversation, timeline }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const getConversationTitle = useGetConversationTitle();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const { items, openingIndex } = useTimelineItems(conversation, timeline);
  const { loadOlderMessages, hasFailed } = useOlderMessages(conversation.id, timeline.hasOlderMessages);
  const { isScrolledUp, handleScroll, scrollToLatest } = useScrollToLatest(listRef, conversation.id);
  const handleViewableItems = useMarkVisibleRead(conversation.id);

  if (items.length === 0) {
    const description = t('conversation.empty.description', { name: getConversationTitle(conversation) });
    return <EmptyState icon="waving-hand" title={t('conversation.empty.title')} description={description} />;
  }
  return (
    <>
      <FlashList
        // The list opens again if its unread messages arrive from a catch-up after the cached ones.
        key={openingIndex === undefined ? 'latest' : 'unread'}
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'message' ? item.message.kind : item.type)}
        renderItem={renderItem}
        renderScrollComponent={ChatScrollView}
        contentContainerStyle={CONTENT_STYLE}
        initialScrollIndex={openingIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={handleViewableItems}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <OlderMessagesStatus
            hasOlderMessages={timeline.hasOlderMessages}
            hasFailed={hasFailed}
            onRetry={loadOlderMessages}
          />
        }
        ListFooterComponent={
          <TypingIndicator conversationId={conversation.id} onAppear={isScrolledUp ? undefined : scrollToLatest} />
        }
      />
      {isScrolledUp && <JumpToLatestButton conversation={conversation} onPress={scrollToLatest} />}
    </>
  );
}
