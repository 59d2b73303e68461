import { memo, type ReactNode } from 'react';

import { Pill } from '@/components/conversation/Pill';
import type { DisplayedMessage } from '@/database/outbox';
import { useNoticeText } from '@/hooks/groups/useNoticeText';

export const NoticePill = memo(function NoticePill({ message }: { message: DisplayedMessage }): ReactNode {
  return <Pill>{useNoticeText(message)}</Pill>;
});
