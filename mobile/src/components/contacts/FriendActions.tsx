import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStartCall } from '@/hooks/calls/useStartCall';
import { useOpenDirectChat } from '@/hooks/contacts/useOpenDirectChat';

import { ProfileActionButton } from './ProfileActionButton';

export function FriendActions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate: openChat } = useOpenDirectChat();
  const { startCall } = useStartCall();
  return (
    <View className="mx-4 mt-3 flex-row gap-2.5">
      <ProfileActionButton icon="chat" label={t('contacts.message')} onPress={() => openChat(userId)} />
      <ProfileActionButton icon="call" label={t('calls.call')} onPress={() => startCall({ userId }, 'voice')} />
      <ProfileActionButton icon="videocam" label={t('calls.video')} onPress={() => startCall({ userId }, 'video')} />
    </View>
  );
}
