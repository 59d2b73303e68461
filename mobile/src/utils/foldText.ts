import { BARE_URL_PATTERN, truncateGraphemes } from '@tern/protocol';

const MAX_LINE_COUNT = 6;
const MAX_LENGTH = 220;
const TRAILING_URL = new RegExp(`${BARE_URL_PATTERN.source}$`, 'i');

/** Returns the beginning of a long text, or null if all of it fits. A URL that the cut could change is left out. */
export function foldText(text: string): string | null {
  const beginning = truncateGraphemes(text.split('\n', MAX_LINE_COUNT).join('\n'), MAX_LENGTH);
  return beginning === text ? null : `${beginning.replace(TRAILING_URL, '').trimEnd()}…`;
}
