import { useState } from 'react';

import { useMessageSearch, type MessageSearch } from './useMessageSearch';

interface HitStepper {
  search: MessageSearch;
  /** 0 is the newest hit. */
  hitIndex: number;
  /** Undefined while there is no hit for the current query. */
  hitSeq: number | undefined;
  selectHit: (index: number) => void;
}

// The next page is requested this many hits before it is needed.
const PREFETCH_DISTANCE = 5;

/** Searches one conversation. A new query starts at its newest hit. */
export function useHitStepper(conversationId: string, query: string): HitStepper {
  const search = useMessageSearch({ query, scope: 'all', conversationId });
  const { hits } = search;
  // The selection is a seq, because a refetch can add or remove hits before it.
  const [selection, setSelection] = useState({ query, seq: Infinity });
  const selectedSeq = selection.query === query ? selection.seq : Infinity;
  const hitIndex = Math.min(hits.filter((hit) => hit.message.seq > selectedSeq).length, hits.length - 1);

  return {
    search,
    hitIndex,
    hitSeq: search.isLoading ? undefined : hits[hitIndex]?.message.seq,
    selectHit(index) {
      setSelection({ query, seq: hits[index]?.message.seq ?? selectedSeq });
      if (search.hasMoreHits && index + PREFETCH_DISTANCE >= hits.length) {
        search.loadMoreHits();
      }
    },
  };
}
