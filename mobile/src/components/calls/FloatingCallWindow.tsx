import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useCalls } from '@/hooks/calls/useCallState';
import { useCallTiles } from '@/hooks/calls/useCallTiles';
import type { CurrentCall } from '@/stores/callStore';

import { CallStatusText } from './CallStatusText';
import { DraggableWindow } from './DraggableWindow';
import { TilePicture } from './TilePicture';

const WINDOW_SIZE = { width: 112, height: 164 };
// Clears the tab bar and the composer.
const BOTTOM_MARGIN = 76;

/** A minimised video call. It shows whoever spoke last. */
export function FloatingCallWindow({ current }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const { setMinimized } = useCalls();
  const { ownTile, joinedTiles } = useCallTiles(current);
  const tile = joinedTiles.find(({ isLastSpeaker }) => isLastSpeaker) ?? joinedTiles[0] ?? ownTile;
  const badges = (
    <>
      <View className="m-1.5 flex-row">
        <View className="shrink rounded-full bg-call-panel/70 px-2 py-px">
          <CallStatusText variant="caption" color="white" maxFontSizeMultiplier={1.2} />
        </View>
      </View>
      {tile.isMuted && (
        <View className="absolute bottom-1.5 start-1.5 rounded-full bg-call-panel/70 p-1">
          <Icon name="mic-off" size={14} color="call-muted" />
        </View>
      )}
    </>
  );

  return (
    <DraggableWindow
      badges={badges}
      label={t('calls.restore')}
      size={WINDOW_SIZE}
      initialEdge="bottom"
      bottomMargin={BOTTOM_MARGIN}
      onPress={() => setMinimized(false)}
    >
      <TilePicture tile={tile} isOnTop />
    </DraggableWindow>
  );
}
