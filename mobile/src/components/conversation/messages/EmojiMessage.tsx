import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SenderName } from '@/components/groups/SenderName';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { MessageMeta } from '../MessageMeta';

export function EmojiMessage({ item }: { item: MessageItem }): ReactNode {
  return (
    <View className="items-start px-1">
      <SenderName item={item} />
      <View className="items-end">
        <Text variant="inherit" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} className="text-[44px] leading-[56px]">
          {item.message.body}
        </Text>
        <MessageMeta item={item} />
      </View>
    </View>
  );
}
