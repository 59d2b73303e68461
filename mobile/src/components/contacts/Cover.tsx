import type { UserProfile } from '@tern/protocol';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { RemoteImage } from '@/components/ui/RemoteImage';
import { useLayoutDirection } from '@/i18n/LanguageContext';
import { COVER_PALETTES } from '@/theme/palettes';
import { pickByKey } from '@/utils/pickByKey';

const RIDGE_PATHS = [
  'M0 128C30 122 44 104 72 108S118 116 146 92 188 58 214 62 252 96 282 102 322 92 346 104 376 118 390 114V200H0Z',
  'M0 160C26 150 48 132 76 136S112 112 136 116 178 152 214 156 262 140 290 130 322 114 344 128 374 146 390 142V200H0Z',
  'M0 186C28 180 46 168 74 172S126 192 170 190 236 178 272 182 326 166 352 172 378 184 390 182V200H0Z',
];

/** The user's cover photo, over a landscape whose colours derive from their id. */
export function Cover({ user, height }: { user: UserProfile; height: number }): ReactNode {
  const gradientId = useId();
  const { sky, sun, ridges } = pickByKey<(typeof COVER_PALETTES)[number]>(COVER_PALETTES, user.id);
  // Mirrored with the layout, which keeps the sun away from a white title.
  const scaleX = useLayoutDirection() === 'rtl' ? -1 : 1;
  return (
    <View aria-hidden style={{ height }}>
      <View className="flex-1" style={{ transform: [{ scaleX }] }}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.72">
              <Stop offset="0" stopColor={sky[0]} />
              <Stop offset="0.45" stopColor={sky[1]} />
              <Stop offset="1" stopColor={sky[2]} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Circle cx="61%" cy="32%" r={height / 9} fill={sun} />
        </Svg>
        {/* The ridges stretch to any width, which the sun must not. */}
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 390 200"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          {RIDGE_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={ridges[index]} />
          ))}
        </Svg>
      </View>
      {user.coverUrl && <RemoteImage path={user.coverUrl} />}
    </View>
  );
}
