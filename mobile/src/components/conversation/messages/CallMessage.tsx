import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useStartCall } from '@/hooks/calls/useStartCall';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { describeCallRecord } from '@/i18n/describeCallRecord';

import { Bubble } from '../Bubble';
import { MessageMeta } from '../MessageMeta';

export function CallMessage({ item }: { item: MessageItem }): ReactNode {
  const { t } = useTranslation();
  const { startCall } = useStartCall();
  const { conversationId, details } = item.message;
  const record = details?.call;
  if (!record) {
    return null;
  }

  const { icon, title, detail, isMissed } = describeCallRecord(t, record, item.isOutgoing);
  return (
    <Bubble item={item}>
      <Pressable
        role="button"
        accessibilityHint={t('calls.record.callBack')}
        onPress={() => startCall({ conversationId }, record.media)}
        className="min-h-11 min-w-[176px] flex-row items-center gap-2.5 active:opacity-70"
      >
        <IconTile icon={icon} color={isMissed ? 'tile-red' : 'primary'} size={40} isRound />
        <View className="shrink grow">
          <Text weight="medium" className="self-start">
            {title}
          </Text>
          <View className="flex-row items-end justify-between gap-3">
            <Text variant="subtitle" color="text-secondary" className="shrink">
              {detail}
            </Text>
            <MessageMeta item={item} />
          </View>
        </View>
      </Pressable>
    </Bubble>
  );
}
