import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonFrame } from '@/components/ui/SkeletonFrame';

/** Stands in for `postCount` posts on their first load. */
export function MomentSkeleton({ postCount }: { postCount: number }): ReactNode {
  return (
    <SkeletonFrame>
      {Array.from({ length: postCount }, (_, index) => (
        <View key={index} className="flex-row gap-3 border-b border-border px-4 py-3.5">
          <View className="size-10 rounded-full bg-border" />
          <View className="max-w-[440px] flex-1 gap-3 pt-1">
            <View className="h-3 w-1/3 rounded-full bg-border" />
            <View className="h-3 w-4/5 rounded-full bg-border" />
            <View className="h-48 rounded-xl bg-border" />
            <View className="h-3 w-1/4 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </SkeletonFrame>
  );
}
