import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { useCallAdapter } from '@/hooks/calls/useCallState';
import type { CallTile } from '@/hooks/calls/useCallTiles';

interface TilePictureProps {
  tile: CallTile;
  avatarSize?: number;
  isOnTop?: boolean;
}

/** Fills its parent with a person's video, or shows their avatar while there is none. */
export function TilePicture({ tile, avatarSize = 60, isOnTop }: TilePictureProps): ReactNode {
  const { VideoView } = useCallAdapter();
  const { user, videoStream, isOwn, isMirrored } = tile;
  return (
    <View
      testID={isOwn ? 'own-picture' : 'remote-picture'}
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center"
    >
      {videoStream && <VideoView stream={videoStream} isMirrored={isMirrored} isOnTop={isOnTop} />}
      {!videoStream && user && <Avatar user={user} size={avatarSize} />}
    </View>
  );
}
