import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SenderName } from '@/components/groups/SenderName';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { MessageOrigin } from './MessageOrigin';

const OUTGOING_CLASSES = 'border-bubble-outgoing-border bg-bubble-outgoing';
const INCOMING_CLASSES = 'border-bubble-incoming-border bg-bubble-incoming';

export function getCornerClasses({ status, isRunStart, isRunEnd }: MessageItem): string {
  if (status) {
    return `rounded-[18px] ${isRunStart ? '' : 'rounded-se-md'} ${isRunEnd ? '' : 'rounded-ee-md'}`;
  }
  return `rounded-[18px] ${isRunStart ? '' : 'rounded-ss-md'} ${isRunEnd ? '' : 'rounded-es-md'}`;
}

export function Bubble({ item, children }: PropsWithChildren<{ item: MessageItem }>): ReactNode {
  return (
    <View className={`border px-3 py-2 ${item.status ? OUTGOING_CLASSES : INCOMING_CLASSES} ${getCornerClasses(item)}`}>
      <SenderName item={item} />
      <MessageOrigin item={item} />
      {children}
    </View>
  );
}
