import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useCallTitle } from '@/hooks/calls/useCallText';
import { useCallTiles } from '@/hooks/calls/useCallTiles';
import type { CurrentCall } from '@/stores/callStore';

import { CallControlPanel } from './CallControlPanel';
import { CallFrame } from './CallFrame';
import { CallTopBar } from './CallTopBar';
import { ParticipantTile } from './ParticipantTile';

/** In portrait: 1 × 2, 2 × 2, 2 × 3, then 3 × 3. */
function getGridSize(tileCount: number, isLandscape: boolean): [columnCount: number, rowCount: number] {
  const longSide = Math.ceil(Math.sqrt(tileCount));
  const shortSide = Math.ceil(tileCount / longSide);
  return isLandscape ? [longSide, shortSide] : [shortSide, longSide];
}

export function GroupCallView({ current }: { current: CurrentCall }): ReactNode {
  const { width, height } = useWindowDimensions();
  const { ownTile, joinedTiles, ringingTiles } = useCallTiles(current);
  const tiles = [...joinedTiles, ...ringingTiles, ownTile];
  const [columnCount, rowCount] = getGridSize(tiles.length, width > height);

  return (
    <CallFrame className="bg-call-grid">
      <CallTopBar title={useCallTitle(current.conversationId)} />
      {/* One wrapping parent, so that a video stays mounted when its tile changes row. */}
      <View className="flex-1 flex-row flex-wrap justify-center p-[5px]">
        {tiles.map((tile) => (
          <View
            key={tile.userId}
            className={`p-[3px] ${tiles.length <= 3 ? 'grow' : ''}`}
            style={{ width: `${99.9 / columnCount}%`, height: `${100 / rowCount}%` }}
          >
            <ParticipantTile
              tile={tile}
              avatarSize={tiles.length > 4 ? 60 : 88}
              isVideoCall={current.media === 'video'}
            />
          </View>
        ))}
      </View>
      <CallControlPanel current={current} />
    </CallFrame>
  );
}
