import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';

export function SavedMessagesAvatar({ size = 48 }: { size?: number }): ReactNode {
  return <IconTile icon="bookmark" color="tile-teal" size={size} isRound />;
}
