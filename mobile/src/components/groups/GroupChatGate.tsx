import type { Conversation } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';

/** Renders the composer in `children`, or in a left or dissolved group, the reason that there is none. */
export function GroupChatGate({
  conversation: { group },
  children,
}: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!group || group.status === 'active') {
    return children;
  }
  return (
    <View className="border-t border-border bg-header-background" style={{ paddingBottom: insets.bottom }}>
      <Text variant="preview" color="text-secondary" className="px-4 py-[18px] text-center">
        {t(`groups.status.${group.status}`)}
      </Text>
    </View>
  );
}
