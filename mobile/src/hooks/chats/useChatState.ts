import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/context/SessionContext';
import type { ChatState } from '@/stores/chatStore';

/** Re-renders only when the selected value changes by shallow comparison. */
export function useChatState<Selected>(selector: (state: ChatState) => Selected): Selected {
  return useStore(useSession().chatStore, useShallow(selector));
}
