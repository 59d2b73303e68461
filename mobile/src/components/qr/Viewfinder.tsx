import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';

const FRAME_SIZE = 248;
const SCRIM_PATH =
  'M0 0H248V248H0Z M28 4H220A24 24 0 0 1 244 28V220A24 24 0 0 1 220 244H28A24 24 0 0 1 4 220V28A24 24 0 0 1 28 4Z';
const CORNERS_PATH =
  'M4 56V28A24 24 0 0 1 28 4H56 M192 4H220A24 24 0 0 1 244 28V56 M244 192V220A24 24 0 0 1 220 244H192 M56 244H28A24 24 0 0 1 4 220V192';

interface ViewfinderProps extends PropsWithChildren {
  hint: string;
  hasError: boolean;
}

/** Dims the camera's preview around a square frame, with `hint` and `children` under it. */
export function Viewfinder({ hint, hasError, children }: ViewfinderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <View className="h-40 shrink grow bg-black/60" />
      <View pointerEvents="none" className="flex-row">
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
      <View className="grow items-center justify-between gap-4 bg-black/60" style={{ paddingBottom: insets.bottom }}>
        <Text
          role="status"
          aria-live="polite"
          variant="callout"
          color="white"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          className="mt-6 min-h-11 max-w-[280px] text-center"
        >
          {hint}
        </Text>
        {children}
      </View>
    </View>
  );
}
