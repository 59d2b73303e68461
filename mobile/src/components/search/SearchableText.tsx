import { getSearchTerms } from '@tern/protocol';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useConversationSearchQuery } from '@/hooks/search/useConversationSearchQuery';
import { splitByTerms } from '@/utils/highlightTerms';

/** A run of a message's text, with the terms of the conversation's search marked. Must be inside a Text. */
export function SearchableText({ text }: { text: string }): ReactNode {
  const query = useConversationSearchQuery();
  if (query === '') {
    return text;
  }
  return splitByTerms(text, getSearchTerms(query)).map((run, index) =>
    run.isMatch ? (
      <NativeText key={index} className="bg-tile-amber/40">
        {run.text}
      </NativeText>
    ) : (
      run.text
    ),
  );
}
