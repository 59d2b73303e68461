import { noop } from 'es-toolkit';
import { use, useSyncExternalStore } from 'react';

import { ConversationViewContext } from '@/hooks/conversation/conversationView';

/** Empty outside a conversation that is being searched. */
export function useConversationSearchQuery(): string {
  const viewStore = use(ConversationViewContext);
  return useSyncExternalStore(viewStore?.subscribe ?? (() => noop), () => viewStore?.getState().searchQuery ?? '');
}
