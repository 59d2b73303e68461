import { useSession } from '@/context/SessionContext';
import type { Outbox } from '@/services/outbox/createOutbox';

import { useChatState } from './useChatState';

export function useOutbox(): Outbox {
  return useSession().outbox;
}

export function useFailedMessageCount(): number {
  return useChatState((state) => state.outbox.filter((entry) => entry.status === 'failed').length);
}
