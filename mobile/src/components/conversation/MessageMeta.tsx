import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTimeFormatter } from '@/hooks/app/useTime';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import type { ColorName } from '@/theme/theme';

import { MessageStatusIcon } from './MessageStatusIcon';

// A no-break space keeps its width at the end of a line. Two are about as wide as a digit.
const DIGIT_WIDE_SPACE = '\u00A0\u00A0';

function useMetaText({ message }: MessageItem): string {
  const { t } = useTranslation();
  const time = useTimeFormatter().formatTime(message.createdAt);
  return message.editedAt === undefined ? time : t('messages.editedTime', { time });
}

/** A message's time and, for one's own, its status. */
export function MessageMeta({ item, color }: { item: MessageItem; color?: ColorName }): ReactNode {
  const { status } = item;
  return (
    <View className="flex-row items-center gap-[3px]">
      <Text variant="time" color={color ?? 'text-secondary'}>
        {useMetaText(item)}
      </Text>
      {status && status !== 'failed' && (
        <MessageStatusIcon status={status} color={color} size={status === 'sending' ? 13 : 15} />
      )}
    </View>
  );
}

/** Blank inline text that reserves the width of `MessageMeta` at the end of a paragraph's last line. */
export function MessageMetaSpacer({ item }: { item: MessageItem }): ReactNode {
  const spaceCount = useMetaText(item).length + (item.status && item.status !== 'failed' ? 4 : 1);
  return <Text variant="inherit" className="text-[11px]">{` ${DIGIT_WIDE_SPACE.repeat(spaceCount)}`}</Text>;
}
