import { MEMBERSHIP_MODES, type Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useConversationSettings } from '@/hooks/chats/useConversationSettings';

const MODE_ICONS = { notify: 'notifications', assistant: 'inbox', mute: 'notifications-off' } as const;
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

export function ModeCard({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useConversationSettings(conversation);
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICONS;
  return (
    <Card>
      <View className="gap-2 p-3">
        <SegmentedControl
          segments={MEMBERSHIP_MODES.map((mode) => ({
            value: mode,
            label: t(`groups.modes.${mode}`),
            icon: showsIcons ? MODE_ICONS[mode] : undefined,
          }))}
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
