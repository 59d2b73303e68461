import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import type { CallTile } from '@/hooks/calls/useCallTiles';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';

import { TilePicture } from './TilePicture';

interface ParticipantTileProps {
  tile: CallTile;
  avatarSize: number;
  isVideoCall: boolean;
}

export function ParticipantTile({ tile, avatarSize, isVideoCall }: ParticipantTileProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const { user, status, isOwn, isMuted, isCameraOn, isSpeaking } = tile;
  const name = isOwn || !user ? t('calls.you') : getUserName(user);
  const statusText = status !== 'connected' && t(`calls.tile.${status}`);
  const labelParts = compact([
    name,
    statusText,
    isMuted && t('calls.tile.muted'),
    isVideoCall && status !== 'ringing' && !isCameraOn && t('calls.tile.cameraOff'),
    isSpeaking && t('calls.tile.speaking'),
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.join('\n')}
      className="flex-1 overflow-hidden rounded-xl bg-call-tile"
    >
      <TilePicture tile={tile} avatarSize={avatarSize} />
      {statusText && (
        <View className="absolute inset-0 items-center bg-call-tile/60 pt-2.5">
          <Text variant="caption" color="white" numberOfLines={1}>
            {statusText}
          </Text>
        </View>
      )}
      <View className="absolute inset-x-1.5 bottom-1.5 flex-row">
        <View className="shrink flex-row items-center gap-1 rounded-full bg-call-panel/80 px-2 py-0.5">
          {isMuted && <Icon name="mic-off" size={14} color="call-muted" />}
          <Text
            variant="caption"
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="shrink"
          >
            {name}
          </Text>
        </View>
      </View>
      {isSpeaking && <View className="absolute inset-0 rounded-xl border-[3px] border-call-accept" />}
    </View>
  );
}
