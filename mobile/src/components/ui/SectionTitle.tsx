import type { ReactNode } from 'react';

import { Text } from './Text';

/** The small heading above a card, or above a section of a list. */
export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="subtitle" weight="medium" color="text-secondary" className="px-4 pb-1.5 pt-4">
      {title}
    </Text>
  );
}
