import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';

export function SearchSectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text
      role="heading"
      variant="subtitle"
      weight="medium"
      color="text-secondary"
      className="self-start px-4 pb-0.5 pt-3.5"
    >
      {title}
    </Text>
  );
}
