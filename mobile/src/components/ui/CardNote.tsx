import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from './Text';

/** Explains the card above it. */
export function CardNote({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="subtitle" color="text-secondary" className="mx-8 mb-2 mt-2">
      {children}
    </Text>
  );
}
