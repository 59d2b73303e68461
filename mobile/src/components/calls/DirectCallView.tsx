import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCallTitle } from '@/hooks/calls/useCallText';
import { useCallTiles } from '@/hooks/calls/useCallTiles';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import type { CurrentCall } from '@/stores/callStore';

import { CallControlPanel } from './CallControlPanel';
import { CallFrame } from './CallFrame';
import { CallPortrait } from './CallPortrait';
import { CallStatusText } from './CallStatusText';
import { CallTopBar } from './CallTopBar';
import { DraggableWindow } from './DraggableWindow';
import { PeerNotices } from './PeerNotices';
import { TilePicture } from './TilePicture';

const INSET_SIZE = { width: 104, height: 150 };
const COMPACT_INSET_SIZE = { width: 80, height: 116 };
// Clears the control panel.
const INSET_BOTTOM_MARGIN = 136;

export function DirectCallView({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const title = useCallTitle(current.conversationId);
  const { ownTile, joinedTiles } = useCallTiles(current);
  const [isSwapped, setIsSwapped] = useState(false);
  const insetSize = useIsShortWindow() ? COMPACT_INSET_SIZE : INSET_SIZE;
  const [peerTile] = joinedTiles;

  // Until the peer answers, one's own picture fills the screen.
  const isOwnTileMain = !peerTile || (isSwapped && ownTile.videoStream !== null);
  const [mainTile, insetTile] = isOwnTileMain ? [ownTile, peerTile] : [peerTile, ownTile];
  const hasPortrait = !mainTile.videoStream;

  const backdrop = (
    <>
      {mainTile.videoStream && <TilePicture tile={mainTile} />}
      {insetTile && ownTile.videoStream && (
        <DraggableWindow
          label={t('calls.swapVideos')}
          size={insetSize}
          initialEdge="top"
          bottomMargin={INSET_BOTTOM_MARGIN}
          onPress={() => setIsSwapped(!isSwapped)}
        >
          <TilePicture tile={insetTile} isOnTop />
        </DraggableWindow>
      )}
    </>
  );

  return (
    <CallFrame backdrop={backdrop}>
      <CallTopBar title={hasPortrait ? undefined : title} />
      <View pointerEvents="none" className="flex-1">
        {hasPortrait && (
          <CallPortrait conversationId={current.conversationId}>
            <CallStatusText variant="heading" />
          </CallPortrait>
        )}
        {peerTile && <PeerNotices tile={peerTile} name={title} isVideoCall={current.media === 'video'} />}
      </View>
      <CallControlPanel current={current} className={mainTile.videoStream ? 'bg-call-panel' : 'bg-call-panel/30'} />
    </CallFrame>
  );
}
