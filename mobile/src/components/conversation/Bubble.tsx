import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

function getShapeClasses({ status, isRunStart, isRunEnd }: MessageItem): string {
  if (status) {
    return `border-bubble-outgoing-border bg-bubble-outgoing ${isRunStart ? '' : 'rounded-se-md'} ${isRunEnd ? '' : 'rounded-ee-md'}`;
  }
  return `border-bubble-incoming-border bg-bubble-incoming ${isRunStart ? '' : 'rounded-ss-md'} ${isRunEnd ? '' : 'rounded-es-md'}`;
}

export function Bubble({ item, children }: PropsWithChildren<{ item: MessageItem }>): ReactNode {
  return <View className={`rounded-[18px] border px-3 py-2 ${getShapeClasses(item)}`}>{children}</View>;
}
