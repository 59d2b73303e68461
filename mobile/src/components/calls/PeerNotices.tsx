import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import type { CallTile } from '@/hooks/calls/useCallTiles';

function Notice({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5 rounded-full bg-call-panel/70 px-3 py-1.5">
      <Icon name={icon} size={16} color="call-muted" />
      <Text
        variant="preview"
        color="white"
        numberOfLines={2}
        className="shrink"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

interface PeerNoticesProps {
  tile: CallTile;
  name: string;
  isVideoCall: boolean;
}

/** Says what the other person of a direct call has switched off. */
export function PeerNotices({ tile, name, isVideoCall }: PeerNoticesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View pointerEvents="none" aria-live="polite" className="absolute inset-x-6 bottom-3 items-center gap-2">
      {isVideoCall && !tile.isCameraOn && <Notice icon="videocam-off" text={t('calls.userCameraOff', { name })} />}
      {tile.isMuted && <Notice icon="mic-off" text={t('calls.userMuted', { name })} />}
    </View>
  );
}
