import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { getTextDirection } from '@/utils/text';

import { Bubble } from '../Bubble';
import { MessageMeta, MessageMetaSpacer } from '../MessageMeta';

export function TextMessage({ item }: { item: MessageItem }): ReactNode {
  const { body = '' } = item.message;
  const direction = getTextDirection(body);
  // Text that runs against the layout ends on the side opposite the time, which then needs a line of its own.
  const isMetaInline = (direction === 'rtl') === I18nManager.getConstants().isRTL;
  return (
    <Bubble item={item}>
      <Text style={{ writingDirection: direction }}>
        {body}
        {isMetaInline && <MessageMetaSpacer item={item} />}
      </Text>
      <View className={isMetaInline ? 'absolute bottom-[7px] end-2.5' : 'self-end'}>
        <MessageMeta item={item} />
      </View>
    </Bubble>
  );
}
