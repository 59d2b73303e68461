import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';

export function useTypingUserIds(conversationId: string): string[] {
  return useStore(useSession().typing.store, (state) => state[conversationId]) ?? [];
}
