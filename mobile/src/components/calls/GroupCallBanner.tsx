import type { Conversation } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BarBackground } from '@/components/ui/BarBackground';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useCallState, useLiveCall } from '@/hooks/calls/useCallState';
import { useStartCall } from '@/hooks/calls/useStartCall';
import { MEDIA_ICONS } from '@/i18n/describeCallRecord';

/** Offers a group's live call to a member who is not in it. */
export function GroupCallBanner({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const call = useLiveCall(conversation.id);
  const isCurrent = useCallState(({ current }) => current?.conversationId === conversation.id);
  const { joinCall } = useStartCall();
  if (!call?.isGroup || isCurrent || !conversation.canSend) {
    return null;
  }

  const count = call.participants.filter(({ status }) => status === 'joined').length;
  return (
    <View className="flex-row items-center gap-3 px-4 py-1.5">
      <BarBackground className="border-b bg-header-background" />
      <IconTile icon={MEDIA_ICONS[call.media]} color="tile-green" size={36} isRound />
      <View className="flex-1 items-start">
        <Text variant="callout" weight="medium" numberOfLines={1}>
          {t(`calls.title.${call.media}`)}
        </Text>
        <Text variant="subtitle" color="text-secondary" numberOfLines={1}>
          {t('calls.banner.participantCount', { count })}
        </Text>
      </View>
      <Button isSmall label={t('calls.banner.join')} onPress={() => joinCall(call)} />
    </View>
  );
}
