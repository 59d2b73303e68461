import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';

interface CardItemProps extends PropsWithChildren {
  /** Shown above the first item. */
  cardTitle: string;
  index: number;
  itemCount: number;
}

/** One row of a card whose rows are rendered separately, as in a virtualised list. */
export function CardItem({ cardTitle, index, itemCount, children }: CardItemProps): ReactNode {
  const isFirst = index === 0;
  return (
    <View className="mx-4">
      {isFirst && <SectionTitle title={cardTitle} />}
      <View className={`bg-card ${isFirst ? 'rounded-t-2xl' : ''} ${index === itemCount - 1 ? 'rounded-b-2xl' : ''}`}>
        {!isFirst && <View className="ms-[72px] h-px bg-border" />}
        {children}
      </View>
    </View>
  );
}
