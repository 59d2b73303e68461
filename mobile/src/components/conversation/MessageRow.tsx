import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SenderAvatar } from '@/components/groups/SenderAvatar';
import { containsSeq, isSameItem, type MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useConversationView } from '@/hooks/conversation/conversationView';
import { useMessageGestures } from '@/hooks/conversation/useMessageGestures';

import { FailedMessageFrame } from './FailedMessageFrame';
import { MessageContent } from './MessageContent';
import { ReactionSummary } from './ReactionSummary';
import { SwipeToReply } from './SwipeToReply';

function MessageRowContent({ item }: { item: MessageItem }): ReactNode {
  const { t } = useTranslation();
  const { isOutgoing, status, isRunEnd } = item;
  const bubbleRef = useRef<View>(null);
  const { gesture, swipeOffset, openMenu, startReply } = useMessageGestures(item, bubbleRef);
  const isHighlighted = useConversationView((view) => containsSeq(item, view.highlightedSeq ?? view.selectedHitSeq));
  const isLifted = useConversationView((view) => view.layer === 'menu' && view.selectedItem?.key === item.key);
  const replyActions = startReply ? [{ name: 'reply', label: t('messages.menu.reply') }] : [];
  const content = <MessageContent item={item} />;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="message" collapsable={false} className={`px-3 ${isRunEnd ? 'pb-2.5' : 'pb-[3px]'}`}>
        {isHighlighted && (
          <View
            testID="message-highlight"
            className={`absolute inset-x-0 -top-[3px] bg-accent/25 ${isRunEnd ? 'bottom-[7px]' : 'bottom-0'}`}
          />
        )}
        <SwipeToReply offset={swipeOffset}>
          <View className={`flex-row items-end ${isOutgoing ? 'justify-end' : ''}`}>
            <SenderAvatar item={item} />
            <View ref={bubbleRef} collapsable={false} className="max-w-[78%]" style={{ opacity: isLifted ? 0 : 1 }}>
              {status === 'failed' ? <FailedMessageFrame item={item}>{content}</FailedMessageFrame> : content}
              <ReactionSummary item={item} />
            </View>
            {/* The gestures' equivalent for screen readers. As a sibling, it hides none of the bubble's controls. */}
            <View
              accessible
              role="button"
              aria-label={t('messages.menu.title')}
              accessibilityActions={[{ name: 'activate' }, ...replyActions]}
              onAccessibilityTap={openMenu}
              onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'reply' ? startReply?.() : openMenu()
              }
              className={`absolute inset-y-0 w-6 ${isOutgoing ? 'start-0' : 'end-0'}`}
            />
          </View>
        </SwipeToReply>
      </View>
    </GestureDetector>
  );
}

export const MessageRow = memo(MessageRowContent, (previous, next) => isSameItem(previous.item, next.item));
