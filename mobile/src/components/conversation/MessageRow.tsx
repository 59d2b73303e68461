import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { isLargeEmojiText } from '@/utils/text';

import { EmojiMessage } from './messages/EmojiMessage';
import { TextMessage } from './messages/TextMessage';
import { UnsentMessageFrame } from './UnsentMessageFrame';

function MessageRowContent({ item }: { item: MessageItem }): ReactNode {
  const { message, status, isRunEnd } = item;
  const content = isLargeEmojiText(message.body ?? '') ? <EmojiMessage item={item} /> : <TextMessage item={item} />;
  return (
    <View
      testID="message"
      className={`px-3 ${status ? 'items-end' : 'items-start'} ${isRunEnd ? 'pb-2.5' : 'pb-[3px]'}`}
    >
      <View className="max-w-[78%]">
        {status === 'sending' || status === 'failed' ? (
          <UnsentMessageFrame item={item}>{content}</UnsentMessageFrame>
        ) : (
          content
        )}
      </View>
    </View>
  );
}

// Items are rebuilt on every change to the timeline, but their fields keep their identity.
export const MessageRow = memo(MessageRowContent, (previous, next) => shallow(previous.item, next.item));
