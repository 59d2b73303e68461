import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useConversationSettings } from '@/hooks/chats/useConversationSettings';

export function ModeCard({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useConversationSettings(conversation);
  return (
    <Card>
      <View className="gap-2 p-3">
        <SegmentedControl
          segments={[
            { value: 'notify', icon: 'notifications', label: t('groups.modes.notify') },
            { value: 'assistant', icon: 'inbox', label: t('groups.modes.assistant') },
            { value: 'mute', icon: 'notifications-off', label: t('groups.modes.mute') },
          ]}
          selectedValue={conversation.mode}
          onChange={(mode) => updateSettings({ mode })}
        />
        <Text variant="subtitle" color="text-secondary" className="px-1">
          {t(`groups.modeHints.${conversation.mode}`)}
        </Text>
      </View>
    </Card>
  );
}
