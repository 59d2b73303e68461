import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';

const FRAME_SIZE = 248;
const SCRIM_PATH =
  'M0 0H248V248H0Z M28 4H220A24 24 0 0 1 244 28V220A24 24 0 0 1 220 244H28A24 24 0 0 1 4 220V28A24 24 0 0 1 28 4Z';
const CORNERS_PATH =
  'M4 56V28A24 24 0 0 1 28 4H56 M192 4H220A24 24 0 0 1 244 28V56 M244 192V220A24 24 0 0 1 220 244H192 M56 244H28A24 24 0 0 1 4 220V192';

/** Dims the camera's preview around a square frame, with `hint` under it. */
export function Viewfinder({ hint, hasError }: { hint: string; hasError: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <View className="flex-1 bg-black/60" />
      <View className="flex-row">
        <View className="flex-1 bg-black/60" />
        <Svg width={FRAME_SIZE} height={FRAME_SIZE}>
          <Path d={SCRIM_PATH} fill={colors.black} fillOpacity={0.6} fillRule="evenodd" />
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={hasError ? colors['call-end'] : colors.white}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
        <View className="flex-1 bg-black/60" />
      </View>
      <View className="flex-1 items-center bg-black/60">
        <Text
          role="status"
          aria-live="polite"
          variant="callout"
          color="white"
          className="mt-6 max-w-[280px] text-center"
        >
          {hint}
        </Text>
      </View>
    </View>
  );
}
