import { getPlainText } from '@tern/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useAutoTranslation } from '@/hooks/translation/useMessageTranslation';
import { useLayoutDirection } from '@/i18n/LanguageContext';
import { getTextDirection } from '@/utils/text';

import { Bubble } from '../Bubble';
import { MessageMeta, MessageMetaSpacer } from '../MessageMeta';
import { MessageTranslation } from '../MessageTranslation';
import { RichText } from '../RichText';

export function TextMessage({ item }: { item: MessageItem }): ReactNode {
  const { translation, isVisible: hasTranslation } = useAutoTranslation(item.message);
  const layoutDirection = useLayoutDirection();
  const direction = getTextDirection(getPlainText(item.message));
  // Text that runs against the layout ends on the side opposite the time, which then needs a line of its own.
  const isMetaInline = !hasTranslation && direction === layoutDirection;
  return (
    <Bubble item={item}>
      <RichText message={item.message}>{isMetaInline && <MessageMetaSpacer item={item} />}</RichText>
      {hasTranslation ? (
        <MessageTranslation kind={item.message.kind} translation={translation} trailing={<MessageMeta item={item} />} />
      ) : (
        <View className={isMetaInline ? 'absolute bottom-[7px] end-2.5' : 'self-end'}>
          <MessageMeta item={item} />
        </View>
      )}
    </Bubble>
  );
}
