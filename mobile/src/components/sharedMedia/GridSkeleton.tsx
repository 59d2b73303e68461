import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonFrame } from '@/components/ui/SkeletonFrame';

const ROW_COUNT = 6;

/** Stands in for a month's heading and its photos on their first load. */
export function GridSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <SkeletonFrame>
      <View className="mx-4 mb-2.5 mt-[18px] h-3 w-24 rounded-full bg-border" />
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <View key={columnIndex} className="m-px aspect-square flex-1 bg-border" />
          ))}
        </View>
      ))}
    </SkeletonFrame>
  );
}
