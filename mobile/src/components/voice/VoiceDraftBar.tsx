import type { Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { Text } from '@/components/ui/Text';
import { useVoiceDraft } from '@/hooks/voice/useVoiceDraft';
import { useVoicePlayback } from '@/hooks/voice/useVoicePlayback';
import { formatMediaTime } from '@/i18n/describeFile';

import { SeekableWaveform } from './SeekableWaveform';

/** Covers the composer's bar with a recording that stopped before the user released it. */
export function VoiceDraftBar({ conversationId, draft }: { conversationId: string; draft: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { sendDraft, deleteDraft } = useVoiceDraft(conversationId);
  const playback = useVoicePlayback({ id: draft.id, attachment: draft });
  return (
    <View accessibilityViewIsModal className="absolute inset-0 flex-row items-center gap-1 bg-header-background px-1">
      <IconButton
        icon="delete-outline"
        color="danger"
        size={26}
        label={t('files.voice.discard')}
        onPress={deleteDraft}
      />
      <View className="h-10 flex-1 flex-row items-center rounded-full bg-input-background pe-3.5">
        <IconButton
          icon={playback.isPlaying ? 'pause' : 'play-arrow'}
          color="link"
          label={t(playback.isPlaying ? 'files.voice.pause' : 'files.voice.play')}
          onPress={playback.togglePlayback}
        />
        <View className="me-3 flex-1">
          <SeekableWaveform levels={draft.waveform} playback={playback} />
        </View>
        <Text
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          variant="subtitle"
          color="text-secondary"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {formatMediaTime(playback.positionMs ?? playback.durationMs)}
        </Text>
      </View>
      <IconButton icon="send" variant="filled" label={t('files.voice.send')} onPress={sendDraft} />
    </View>
  );
}
