import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { SenderName } from '@/components/groups/SenderName';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { MessageOrigin } from './MessageOrigin';

const OUTGOING_CLASSES = 'border-bubble-outgoing-border bg-bubble-outgoing';
const INCOMING_CLASSES = 'border-bubble-incoming-border bg-bubble-incoming';
const CORNER_RADIUS = 18;
const JOINED_CORNER_RADIUS = 6;
// Android reads the two halves of a logical corner's name in reverse order, so classes cannot express these.
const TOP_END_RADIUS = Platform.OS === 'android' ? 'borderEndStartRadius' : 'borderStartEndRadius';
const BOTTOM_START_RADIUS = Platform.OS === 'android' ? 'borderStartEndRadius' : 'borderEndStartRadius';

export function getCornerStyle({ isOutgoing, isRunStart, isRunEnd }: MessageItem): ViewStyle {
  const topRadius = isRunStart ? CORNER_RADIUS : JOINED_CORNER_RADIUS;
  const bottomRadius = isRunEnd ? CORNER_RADIUS : JOINED_CORNER_RADIUS;
  return {
    borderStartStartRadius: isOutgoing ? CORNER_RADIUS : topRadius,
    [BOTTOM_START_RADIUS]: isOutgoing ? CORNER_RADIUS : bottomRadius,
    [TOP_END_RADIUS]: isOutgoing ? topRadius : CORNER_RADIUS,
    borderEndEndRadius: isOutgoing ? bottomRadius : CORNER_RADIUS,
  };
}

export function Bubble({ item, children }: PropsWithChildren<{ item: MessageItem }>): ReactNode {
  return (
    <View
      className={`border px-3 py-2 ${item.isOutgoing ? OUTGOING_CLASSES : INCOMING_CLASSES}`}
      style={getCornerStyle(item)}
    >
      <SenderName item={item} />
      <MessageOrigin item={item} />
      {children}
    </View>
  );
}
