import { DISPLAY_NAME_MAX_LENGTH } from '@tern/protocol';

// A Latin letter, digit or slash before the sign means an address. Other scripts are written without spaces.
const MENTION_QUERY = new RegExp(`(?:^|[^A-Za-z0-9/])[@＠]((?! )[^@＠\\n]{0,${DISPLAY_NAME_MAX_LENGTH}})$`, 'u');

export interface MentionQuery {
  /** What was typed after the sign. */
  query: string;
  /** The range from the sign to the caret. */
  start: number;
  end: number;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | undefined {
  const textBeforeCaret = text.slice(0, caretIndex);
  const query = MENTION_QUERY.exec(textBeforeCaret)?.[1];
  const end = textBeforeCaret.length;
  return query === undefined ? undefined : { query, start: end - query.length - 1, end };
}
