import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { Conversation, HistoryPage } from '@tern/protocol';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NoticePill } from '@/components/groups/NoticePill';
import type { TimelineItem } from '@/hooks/conversation/buildTimelineItems';
import { useConversationViewStore } from '@/hooks/conversation/conversationView';
import { useDisplayedHistory } from '@/hooks/conversation/useDisplayedHistory';
import { useJumpToMessage } from '@/hooks/conversation/useJumpToMessage';
import { useMarkVisibleRead } from '@/hooks/conversation/useMarkVisibleRead';
import { useRefreshSelectedItem } from '@/hooks/conversation/useRefreshSelectedItem';
import { FOLLOW_THRESHOLD, useScrollToLatest } from '@/hooks/conversation/useScrollToLatest';
import { useTimelineItems } from '@/hooks/conversation/useTimelineItems';

import { ConversationIntro } from './ConversationIntro';
import { DatePill } from './DatePill';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { Pill } from './Pill';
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
      return item.message.kind === 'system' ? <NoticePill message={item.message} /> : <MessageRow item={item} />;
  }
}

export function MessageList({ conversation, timeline }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const viewStore = useConversationViewStore();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const displayedHistory = useDisplayedHistory(conversation.id, timeline);
  const { history, anchorSeq, isJumpPending, hasNewerMessages, hasFailed, loadOlderMessages } = displayedHistory;
  const { items, openingIndex } = useTimelineItems(conversation, displayedHistory);
  // The list opens again for a history window, and if its unread messages arrive from a catch-up after the cached ones.
  const sourceKey = anchorSeq ?? (openingIndex === undefined ? 'latest' : 'unread');
  const { listKey, jumpIndex, handleLoad } = useJumpToMessage(listRef, { items, sourceKey, isJumpPending });
  const scroll = useScrollToLatest(listRef, {
    conversationId: conversation.id,
    listKey,
    isHistoryWindow: anchorSeq !== undefined,
  });
  const handleViewableItems = useMarkVisibleRead(conversation.id);
  useRefreshSelectedItem(items);

  if (items.length === 0) {
    return <ConversationIntro conversation={conversation} />;
  }
  return (
    <>
      <FlashList
        key={listKey}
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => (item.type === 'message' ? item.message.kind : item.type)}
        renderItem={renderItem}
        renderScrollComponent={ChatScrollView}
        contentContainerStyle={CONTENT_STYLE}
        initialScrollIndex={jumpIndex ?? openingIndex}
        maintainVisibleContentPosition={anchorSeq === undefined ? SCROLL_ANCHORING : undefined}
        onLoad={handleLoad}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onEndReached={displayedHistory.loadNewerMessages}
        onEndReachedThreshold={1}
        onLayout={scroll.handleLayout}
        onContentSizeChange={scroll.handleContentSizeChange}
        onScroll={scroll.handleScroll}
        // An open composer panel shifts the list's top out of view, so scrolling closes it.
        onScrollEndDrag={() => viewStore.setState({ panel: null })}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={handleViewableItems}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <OlderMessagesStatus
            hasOlderMessages={history.hasOlderMessages}
            hasFailed={hasFailed}
            onRetry={loadOlderMessages}
          />
        }
        ListFooterComponent={<TypingIndicator conversation={conversation} />}
      />
      {isJumpPending && (
        <View pointerEvents="none" className="absolute inset-x-0 top-2">
          <Pill>{t('messages.quote.loading')}</Pill>
        </View>
      )}
      {(scroll.isScrolledUp || hasNewerMessages) && (
        <JumpToLatestButton conversation={conversation} onPress={scroll.scrollToLatest} />
      )}
    </>
  );
}
