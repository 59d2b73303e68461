import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useChatRow } from '@/hooks/chats/useChatRow';

import { SavedMessagesAvatar } from './SavedMessagesAvatar';

/** Covers the message list of Saved messages while it is empty. */
export function SavedMessagesIntro({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  if (useChatRow(conversation).message) {
    return null;
  }
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center p-8">
      <View className="max-w-[280px] items-center rounded-3xl bg-card p-6">
        <SavedMessagesAvatar size={72} />
        <Text variant="heading" weight="bold" className="mt-4 text-center">
          {t('me.savedMessages.emptyTitle')}
        </Text>
        <Text variant="preview" color="text-secondary" className="mt-1.5 text-center">
          {t('me.savedMessages.emptyDescription')}
        </Text>
      </View>
    </View>
  );
}
