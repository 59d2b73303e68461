import type { ReactNode } from 'react';

import { TextButton } from '@/components/ui/TextButton';
import type { ColorName } from '@/theme/theme';

/** A text action under a paragraph. Its target keeps its size, although the text takes less. */
export function InlineAction(props: { label: string; color?: ColorName; onPress: () => void }): ReactNode {
  return <TextButton {...props} variant="subtitle" className="-mx-2 -my-2.5 min-w-11 px-2" />;
}
