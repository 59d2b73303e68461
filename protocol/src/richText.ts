import { parseMentionUrl } from './links';
import type { Message } from './messages';
import { BOLD_MARKER, tokenizeText, type TextToken } from './richTextTokens';

/** Only the body of a `richtext` message has markup. Bare URLs are links in every kind. */
export type MessageText = Pick<Message, 'kind' | 'body'>;

interface SpanStyle {
  isBold: boolean;
  isItalic: boolean;
  url?: string;
  mentionedUserId?: string;
}

/** A run of visible text in one style. */
export interface TextSpan extends SpanStyle {
  text: string;
}

function buildSpans(tokens: TextToken[], outerStyle: SpanStyle): TextSpan[] {
  const spans: TextSpan[] = [];
  const style = { ...outerStyle };
  for (const { type, text, url = '' } of tokens) {
    const mentionedUserId = parseMentionUrl(url);
    if (type === 'marker') {
      const styleName = text === BOLD_MARKER ? 'isBold' : 'isItalic';
      style[styleName] = outerStyle[styleName] || !style[styleName];
    } else if (mentionedUserId) {
      spans.push({ ...style, text, url, mentionedUserId });
    } else if (type === 'labelledLink') {
      spans.push(...buildSpans(tokenizeText(text, true), { ...style, url }));
    } else {
      // Inside a label, the link's URL overrides a bare one.
      spans.push(type === 'bareUrl' ? { url, ...style, text } : { ...style, text });
    }
  }
  return spans;
}

export function parseMessageText({ kind, body = '' }: MessageText): TextSpan[] {
  return buildSpans(tokenizeText(body, kind === 'richtext'), { isBold: false, isItalic: false });
}

/** The body without markup, or an empty string if there is none. */
export function getPlainText(message: MessageText): string {
  if (message.kind !== 'richtext') {
    return message.body ?? '';
  }
  return parseMessageText(message)
    .map((span) => span.text)
    .join('');
}

/** A forwarded message mentions nobody, since its sender did not choose the names in it. */
export function getMentionedUserIds(message: MessageText & Pick<Message, 'details'>): string[] {
  if (message.kind !== 'richtext' || message.details?.isForwarded) {
    return [];
  }
  return Array.from(new Set(parseMessageText(message).flatMap((span) => span.mentionedUserId ?? [])));
}

/** Chooses `richtext` only if `body` has markup. */
export function createTextContent(body: string): { kind: 'text' | 'richtext'; body: string } {
  return { kind: getPlainText({ kind: 'richtext', body }) === body ? 'text' : 'richtext', body };
}
