import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import type { ColorName } from '@/theme/theme';

/** A text action under a paragraph. Its target keeps its height, although the line takes less. */
export function InlineAction(props: { label: string; color?: ColorName; onPress: () => void }): ReactNode {
  return <TextButton {...props} variant="subtitle" className="-my-2.5 min-w-11" />;
}
