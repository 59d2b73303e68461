import { WAVEFORM_MAX_LEVEL } from '@tern/protocol';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/theme/theme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 22;
// The gaps take the rest of the width.
const BAR_WIDTH_PERCENTAGE = 62;
const INACTIVE_BAR_OPACITY = { light: 0.42, dark: 0.55 };

interface WaveformProps {
  levels: number[];
  /** The bars after these are faint. */
  activeBarCount: number;
  color?: ColorName;
}

function WaveformBars({ levels, activeBarCount, color = 'link' }: WaveformProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <View pointerEvents="none" className="h-6 flex-row items-center justify-between">
      {levels.map((level, index) => (
        <View
          key={index}
          className="max-w-[3px] rounded-full"
          style={{
            width: `${BAR_WIDTH_PERCENTAGE / levels.length}%`,
            height: Math.max(MIN_BAR_HEIGHT, (level / WAVEFORM_MAX_LEVEL) * MAX_BAR_HEIGHT),
            backgroundColor: colors[color],
            opacity: index < activeBarCount ? 1 : INACTIVE_BAR_OPACITY[scheme],
          }}
        />
      ))}
    </View>
  );
}

export const Waveform = memo(WaveformBars);
