import type { Message } from '@tern/protocol';
import { createContext, use, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useSession } from '@/context/SessionContext';
import type { ChatStore } from '@/stores/chatStore';
import { createComposerInput, type ComposerInput } from '@/utils/composerInput';

import type { MessageItem } from './buildTimelineItems';

const DEFAULT_PANEL_HEIGHT = 272;

export type ComposerPanelName = 'attachments' | 'emoji';
export type MessageLayerName = 'menu' | 'reactions' | 'reactionPicker' | 'forward' | 'recall' | 'delete';

/** What the list, the composer and the message menu of one conversation screen share. */
export interface ConversationView {
  input: ComposerInput;
  /** True from a button's change to `input` until the next change by the keyboard. */
  isSelectionControlled: boolean;
  editedMessage: Message | null;
  /** Raising it focuses the composer's field. */
  inputFocusCount: number;
  panel: ComposerPanelName | null;
  /** The keyboard's height when it was last open. */
  panelHeight: number;
  layer: MessageLayerName | null;
  /** The subject of `layer`. It stays set after the layer has closed. */
  selectedItem: MessageItem | null;
  /** The distance from the top of the window to the selected bubble. */
  selectedItemTop: number;
  /** The message that the list jumped to. Each jump is a new object. */
  jump: { seq: number } | null;
  highlightedSeq: number | undefined;
  /** Its terms are marked inside the messages. */
  searchQuery: string;
  /** The search hit that the user has stepped to. */
  selectedHitSeq: number | undefined;
}

export const ConversationViewContext = createContext<StoreApi<ConversationView> | null>(null);

export function getDraftInput(chatStore: ChatStore, conversationId: string): ComposerInput {
  const draft = chatStore.getState().drafts[conversationId];
  return createComposerInput(draft?.text, draft?.mentions);
}

export function useCreateConversationView(conversationId: string): StoreApi<ConversationView> {
  const { chatStore } = useSession();
  const [store] = useState(() =>
    createStore<ConversationView>(() => ({
      input: getDraftInput(chatStore, conversationId),
      isSelectionControlled: false,
      editedMessage: null,
      inputFocusCount: 0,
      panel: null,
      panelHeight: DEFAULT_PANEL_HEIGHT,
      layer: null,
      selectedItem: null,
      selectedItemTop: 0,
      jump: null,
      highlightedSeq: undefined,
      searchQuery: '',
      selectedHitSeq: undefined,
    })),
  );
  return store;
}

export function useConversationViewStore(): StoreApi<ConversationView> {
  const store = use(ConversationViewContext);
  if (!store) {
    throw new Error('useConversationViewStore must be called inside ConversationViewContext');
  }
  return store;
}

export function useConversationView<Selected>(selector: (view: ConversationView) => Selected): Selected {
  return useStore(useConversationViewStore(), selector);
}
