import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
}

/** Draws an inset hairline between its children. */
export function Card({ title, children }: CardProps): ReactNode {
  return (
    <View className="mx-4 mt-3">
      {title && (
        <Text role="heading" variant="subtitle" weight="medium" color="text-secondary" className="mb-1.5 mt-1 px-4">
          {title}
        </Text>
      )}
      <View className="overflow-hidden rounded-2xl bg-card">
        {Children.map(Children.toArray(children), (child, index) => (
          <Fragment>
            {index > 0 && <View className="ms-[60px] h-px bg-border" />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}
