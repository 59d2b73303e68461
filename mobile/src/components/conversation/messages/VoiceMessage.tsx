import type { Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PlayButton } from '@/components/voice/PlayButton';
import { SeekableWaveform } from '@/components/voice/SeekableWaveform';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useVoicePlayback } from '@/hooks/voice/useVoicePlayback';
import { formatMediaTime } from '@/i18n/describeFile';

import { Bubble } from '../Bubble';
import { MessageMeta } from '../MessageMeta';

export function VoiceMessage({ item, attachment }: { item: MessageItem; attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const playback = useVoicePlayback({ id: item.message.id, attachment });
  const { rate } = playback;
  return (
    <Bubble item={item}>
      <View className="w-[212px] max-w-full flex-row items-center gap-2.5">
        <PlayButton playback={playback} />
        <View className="flex-1">
          <SeekableWaveform levels={attachment.waveform} playback={playback} />
          <View pointerEvents="box-none" className="mt-0.5 min-h-[18px] flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption" color="text-secondary" style={{ fontVariant: ['tabular-nums'] }}>
              {formatMediaTime(playback.positionMs ?? playback.durationMs)}
            </Text>
            {!item.isOutgoing && !playback.isPlayed && (
              <View
                accessible
                role="img"
                aria-label={t('files.voice.unplayed')}
                className="size-1.5 rounded-full bg-link"
              />
            )}
            {rate !== undefined && (
              <Pressable
                role="button"
                aria-label={t('files.voice.changeRate', { rate })}
                hitSlop={13}
                onPress={playback.cyclePlaybackRate}
                className="min-w-8 items-center rounded-full bg-accent/15 px-1.5 py-0.5 active:opacity-60"
              >
                <Text variant="time" weight="bold" color="link-strong">
                  {t('files.voice.rate', { rate })}
                </Text>
              </Pressable>
            )}
            <View className="grow items-end">
              <MessageMeta item={item} />
            </View>
          </View>
        </View>
      </View>
    </Bubble>
  );
}
