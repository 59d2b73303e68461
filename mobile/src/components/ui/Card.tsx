import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from './SectionTitle';

interface CardProps extends PropsWithChildren {
  title?: string;
}

/** Draws an inset hairline between its children. */
export function Card({ title, children }: CardProps): ReactNode {
  return (
    <View className={`mx-4 ${title ? '' : 'mt-3'}`}>
      {title && <SectionTitle title={title} />}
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
