import { noop } from 'es-toolkit';
import { use, useEffect, useSyncExternalStore } from 'react';

import { ConversationViewContext, useConversationViewStore } from '@/hooks/conversation/conversationView';

/** Empty outside a conversation that is being searched. */
export function useConversationSearchQuery(): string {
  const viewStore = use(ConversationViewContext);
  return useSyncExternalStore(viewStore?.subscribe ?? (() => noop), () => viewStore?.getState().searchQuery ?? '');
}

export function usePublishSearchQuery(searchQuery: string): void {
  const viewStore = useConversationViewStore();
  useEffect(() => {
    viewStore.setState({ searchQuery });
    return () => viewStore.setState({ searchQuery: '' });
  }, [searchQuery, viewStore]);
}
