import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useVoiceState } from '@/hooks/voice/useVoiceState';

const styles = StyleSheet.create({ video: { flex: 1, width: '100%', minHeight: 0 } });

interface VideoPlayerProps {
  uri: string;
  /** Offered when the phone cannot decode the video. */
  onShare: () => void;
}

export function VideoPlayer({ uri, onShare }: VideoPlayerProps): ReactNode {
  const { t } = useTranslation();
  const isInCall = useVoiceState((state) => state.isSuspended);
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);

  useEffect(() => {
    if (isInCall) {
      player.pause();
    } else if (status === 'readyToPlay' && !hasStarted.current) {
      hasStarted.current = true;
      player.play();
    }
  }, [isInCall, player, status]);

  if (status === 'error') {
    return (
      <EmptyState
        icon="videocam-off"
        title={t('files.cannotPlayTitle')}
        description={t('files.cannotPlayDescription')}
        action={{ label: t('files.share'), icon: 'share', onPress: onShare }}
      />
    );
  }
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}
