import { SEARCH_QUERY_MAX_LENGTH } from '@tern/protocol';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/context/AppContext';

const DEBOUNCE_DELAY_MS = 200;

interface SearchInput {
  fieldProps: { value: string; onChangeText: (text: string) => void; maxLength: number; autoFocus: boolean };
  /** The field's text once typing has paused. */
  query: string;
}

export function useSearchInput(): SearchInput {
  const { clock } = useAdapters();
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => clock.setTimeout(() => setQuery(text.trim()), text === '' ? 0 : DEBOUNCE_DELAY_MS), [clock, text]);
  return {
    fieldProps: { value: text, onChangeText: setText, maxLength: SEARCH_QUERY_MAX_LENGTH, autoFocus: true },
    query,
  };
}
