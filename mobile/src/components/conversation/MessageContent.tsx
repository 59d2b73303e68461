import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { isLargeEmojiText } from '@/utils/text';

import { Bubble } from './Bubble';
import { findMessageWithOrigin } from './MessageOrigin';
import { CallMessage } from './messages/CallMessage';
import { EmojiMessage } from './messages/EmojiMessage';
import { FileMessage } from './messages/FileMessage';
import { PhotoMessage } from './messages/PhotoMessage';
import { RecalledMessage } from './messages/RecalledMessage';
import { TextMessage } from './messages/TextMessage';
import { VoiceMessage } from './messages/VoiceMessage';

function renderKind(item: MessageItem): ReactNode {
  const { kind, body = '' } = item.message;
  const attachment = item.message.details?.attachment;
  switch (kind) {
    case 'photo':
      return <PhotoMessage item={item} />;
    case 'voice':
      return attachment && <VoiceMessage item={item} attachment={attachment} />;
    case 'file':
      return attachment && <FileMessage item={item} attachment={attachment} />;
    case 'call':
      return <CallMessage item={item} />;
    default:
      return isLargeEmojiText(body) && !findMessageWithOrigin(item) ? (
        <EmojiMessage item={item} />
      ) : (
        <TextMessage item={item} />
      );
  }
}

/** Drawn in the list, and again above the scrim while the message's menu is open. */
export function MessageContent({ item }: { item: MessageItem }): ReactNode {
  if (item.message.recalledAt !== undefined) {
    return <RecalledMessage item={item} />;
  }
  // A photo has no bubble to hold its quote or label, so an otherwise empty one precedes it.
  if (item.message.kind === 'photo' && findMessageWithOrigin(item)) {
    return (
      <View className={`gap-[3px] ${item.isOutgoing ? 'items-end' : 'items-start'}`}>
        <View className="max-w-full">
          <Bubble item={{ ...item, isRunEnd: false }} />
        </View>
        {renderKind({ ...item, isRunStart: false })}
      </View>
    );
  }
  return renderKind(item);
}
