import { useState } from 'react';

import type { DisplayedMessage } from '@/database/outbox';
import { useChatState } from '@/hooks/chats/useChatState';
import { selectOutboxEntries } from '@/stores/chatSelectors';

import { useSharedMedia } from './useSharedMedia';

export interface ChatPhotoSelection {
  /** The photo that opens first. */
  message: DisplayedMessage;
  /** Set when a photo was tapped in the conversation: the last seq of its album. */
  albumEndSeq?: number;
  /** Pages through the photos in the order of Shared media, newest first. */
  isFromSharedMedia?: boolean;
}

interface ChatPhotos {
  messages: DisplayedMessage[];
  /** -1 once the photo on screen has been recalled or deleted. */
  index: number;
  selectIndex: (index: number) => void;
}

/** Follows the photos that the viewer pages through. For a photo outside the loaded timeline they are fetched. */
export function useChatPhotos({ message, albumEndSeq, isFromSharedMedia = false }: ChatPhotoSelection): ChatPhotos {
  const { conversationId } = message;
  const timelinePhotos = useChatState((state): DisplayedMessage[] =>
    [
      ...(state.timelines[conversationId]?.messages ?? []),
      ...selectOutboxEntries(state, conversationId).map((entry) => entry.message),
    ].filter(({ details }) => details?.attachment?.kind === 'photo'),
  );
  const [usesTimeline] = useState(!isFromSharedMedia && timelinePhotos.some(({ id }) => id === message.id));
  const [selectedId, setSelectedId] = useState(message.id);
  const query = useSharedMedia({ conversationId, type: 'photos', lastSeq: albumEndSeq, isEnabled: !usesTimeline });

  const newestFirst = query.data ?? [message];
  const fetchedPhotos = isFromSharedMedia ? newestFirst : [...newestFirst].reverse();
  const messages = usesTimeline ? timelinePhotos : fetchedPhotos;

  function selectIndex(index: number): void {
    const { id } = messages[index] ?? message;
    setSelectedId(id);
    if (query.hasNextPage && id === newestFirst.at(-1)?.id) {
      void query.fetchNextPage();
    }
  }
  return { messages, index: messages.findIndex(({ id }) => id === selectedId), selectIndex };
}
