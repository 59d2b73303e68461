import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonFrame } from './SkeletonFrame';

/** The widths of each row's two bars, in percent. */
const ROW_WIDTHS = [
  [34, 58],
  [46, 75],
  [35, 52],
  [48, 63],
  [49, 86],
  [38, 58],
  [36, 68],
  [50, 74],
  [48, 62],
  [40, 80],
  [44, 56],
  [37, 70],
] as const;

/** Stands in for a list on its first load. */
export function Skeleton(): ReactNode {
  return (
    <SkeletonFrame>
      {ROW_WIDTHS.map(([titleWidth, subtitleWidth], index) => (
        <View key={index} className="h-[72px] flex-row items-center gap-3 ps-4">
          <View className="size-12 rounded-full bg-border" />
          <View className="flex-1 justify-center gap-4 self-stretch border-b border-border pe-4">
            <View className="h-3 rounded-full bg-border" style={{ width: `${titleWidth}%` }} />
            <View className="h-3 rounded-full bg-border" style={{ width: `${subtitleWidth}%` }} />
          </View>
        </View>
      ))}
    </SkeletonFrame>
  );
}
