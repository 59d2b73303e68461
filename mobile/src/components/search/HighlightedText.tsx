import { getSearchTerms, normalizeName } from '@tern/protocol';
import { memo, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { splitByTerms, trimLeadingRun } from '@/utils/highlightTerms';

// More runs than this do not fit in a row.
const MAX_RUN_COUNT = 100;

interface HighlightedTextProps {
  text: string;
  query: string;
  /** Starts shortly before the first match. */
  isSnippet?: boolean;
}

/** `text` as one line, with the terms of `query` marked. Must be inside a Text. */
export const HighlightedText = memo(function HighlightedText({
  text,
  query,
  isSnippet = false,
}: HighlightedTextProps): ReactNode {
  const runs = splitByTerms(normalizeName(text), getSearchTerms(query)).slice(0, MAX_RUN_COUNT);
  return (isSnippet ? trimLeadingRun(runs) : runs).map((run, index) =>
    run.isMatch ? (
      <Text key={index} testID="search-match" variant="inherit" weight="medium" color="link">
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
});
