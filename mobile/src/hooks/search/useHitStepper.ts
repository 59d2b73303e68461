import { useEffect, useEffectEvent, useState } from 'react';

import { useConversationViewStore } from '@/hooks/conversation/conversationView';

import { useMessageSearch, type MessageSearch } from './useMessageSearch';
import { useShowHitTranslation } from './useShowHitTranslation';

interface HitStepper {
  search: MessageSearch;
  /** 0 is the newest hit. */
  hitIndex: number;
  selectHit: (index: number) => void;
}

// The next page is requested this many hits before it is needed.
const PREFETCH_DISTANCE = 5;

/** Searches one conversation, and moves its message list to the selected hit. A new query starts at its newest hit. */
export function useHitStepper(conversationId: string, query: string): HitStepper {
  const viewStore = useConversationViewStore();
  const showHitTranslation = useShowHitTranslation();
  const search = useMessageSearch({ query, scope: 'all', conversationId });
  const { hits } = search;
  // The selection is a seq, because a refetch can add or remove hits before it.
  const [selection, setSelection] = useState({ query, seq: Infinity });
  const selectedSeq = selection.query === query ? selection.seq : Infinity;
  const hitIndex = Math.min(hits.filter((hit) => hit.message.seq > selectedSeq).length, hits.length - 1);
  const selectedHit = search.isLoading ? undefined : hits[hitIndex];
  const selectedHitSeq = selectedHit?.message.seq;

  const focusSelectedHit = useEffectEvent(() => {
    if (selectedHit) {
      viewStore.setState({ jump: { seq: selectedHit.message.seq } });
      showHitTranslation(selectedHit);
    }
  });
  useEffect(() => focusSelectedHit(), [selectedHitSeq]);

  useEffect(() => {
    viewStore.setState({ searchQuery: query, selectedHitSeq });
    return () => viewStore.setState({ searchQuery: '', selectedHitSeq: undefined });
  }, [query, selectedHitSeq, viewStore]);

  return {
    search,
    hitIndex,
    selectHit(index) {
      setSelection({ query, seq: hits[index]?.message.seq ?? selectedSeq });
      if (search.hasMoreHits && index + PREFETCH_DISTANCE >= hits.length) {
        search.loadMoreHits();
      }
    },
  };
}
