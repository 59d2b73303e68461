import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { Bubble } from '../Bubble';
import { MessageMeta } from '../MessageMeta';

export function RecalledMessage({ item }: { item: MessageItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Bubble item={item}>
      <View className="-me-0.5 flex-row items-end gap-2.5">
        <Text color="text-secondary" className="shrink grow italic">
          {t('messages.recalled')}
        </Text>
        <MessageMeta item={{ ...item, status: undefined }} />
      </View>
    </Bubble>
  );
}
