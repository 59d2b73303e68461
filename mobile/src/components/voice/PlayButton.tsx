import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { TransferRing } from '@/components/media/TransferRing';
import { Icon } from '@/components/ui/Icon';
import type { VoicePlayback } from '@/hooks/voice/useVoicePlayback';

export function PlayButton({ playback }: { playback: VoicePlayback }): ReactNode {
  const { t } = useTranslation();
  const { isPlaying, activeTransfer, togglePlayback, cancelTransfer } = playback;
  if (activeTransfer) {
    return <TransferRing transfer={activeTransfer} variant="filled" onCancel={cancelTransfer} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={t(isPlaying ? 'files.voice.pause' : 'files.voice.play')}
      onPress={togglePlayback}
      className="size-11 items-center justify-center rounded-full bg-primary active:opacity-70"
    >
      <Icon name={isPlaying ? 'pause' : 'play-arrow'} size={26} color="white" />
    </Pressable>
  );
}
