import { BARE_URL_PATTERN, isOpenableUrl, LABELLED_LINK_PATTERN, trimBareUrl } from './links';

export const BOLD_MARKER = '**';
export const ITALIC_MARKER = '_';
export type StyleMarker = typeof BOLD_MARKER | typeof ITALIC_MARKER;

const MARKUP_PATTERN = [LABELLED_LINK_PATTERN.source, BARE_URL_PATTERN.source, '\\*+', '_+'].join('|');
// Thai, Lao, Japanese, Chinese and Korean put no space around a word, so a marker may touch their letters.
const WORD_CHARACTER = /(?![\u0E00-\u0EFF\u3040-\u9FFF\uAC00-\uD7AF])[\p{L}\p{M}\p{N}]/u;
// An underscore after one of these is part of a path, an address or an emoticon.
const JOINING_SYMBOL = /[\\/.@=+^;<>-]/;

export interface TextToken {
  /** A `marker` switches its style on or off. One without a partner is `text`. */
  type: 'text' | 'marker' | 'bareUrl' | 'labelledLink';
  /** The token's index in the source. */
  start: number;
  /** The source text, or the label of a `labelledLink`. */
  text: string;
  url?: string;
}

export function isWordCharacter(character: string): boolean {
  return WORD_CHARACTER.test(character);
}

export function canPrecedeItalic(character: string): boolean {
  return !isWordCharacter(character) && !JOINING_SYMBOL.test(character);
}

function getMarkerRoles(marker: StyleMarker, before: string, after: string): { canOpen: boolean; canClose: boolean } {
  const isTextAfter = after.trim() !== '';
  const isTextBefore = before.trim() !== '';
  if (marker === ITALIC_MARKER) {
    return { canOpen: isTextAfter && canPrecedeItalic(before), canClose: isTextBefore && !isWordCharacter(after) };
  }
  const isExponent = /\w/.test(before) && before !== ITALIC_MARKER && /\d/.test(after);
  return { canOpen: isTextAfter && !isExponent, canClose: isTextBefore && !isExponent };
}

/**
 * Splits `source` into tokens in one pass. Without `hasMarkup` it finds only bare URLs.
 * A CommonMark parser cannot do this: it reads `20*30*15` as italic, and drops backslashes and indentation.
 */
export function tokenizeText(source: string, hasMarkup: boolean): TextToken[] {
  const pattern = new RegExp(hasMarkup ? MARKUP_PATTERN : BARE_URL_PATTERN.source, 'gi');
  const tokens: TextToken[] = [];
  const openingTokens = new Map<StyleMarker, TextToken>();
  let consumedLength = 0;

  function addTextUntil(end: number): void {
    if (end > consumedLength) {
      tokens.push({ type: 'text', start: consumedLength, text: source.slice(consumedLength, end) });
    }
  }

  function addToken(token: TextToken, sourceLength = token.text.length): void {
    addTextUntil(token.start);
    tokens.push(token);
    consumedLength = token.start + sourceLength;
  }

  function addMarker(marker: StyleMarker, start: number): void {
    const token: TextToken = { type: 'text', start, text: marker };
    const roles = getMarkerRoles(marker, source.charAt(start - 1), source.charAt(start + marker.length));
    const openingToken = openingTokens.get(marker);
    if (openingToken && roles.canClose) {
      openingToken.type = 'marker';
      token.type = 'marker';
      openingTokens.delete(marker);
    } else if (roles.canOpen) {
      openingTokens.set(marker, token);
    }
    addToken(token);
  }

  function addBareUrl(match: string, start: number): void {
    const text = trimBareUrl(match, openingTokens.has(ITALIC_MARKER) ? ITALIC_MARKER : '');
    const url = /^www\./i.test(text) ? `https://${text}` : text;
    if (isOpenableUrl(url) && !isWordCharacter(source.charAt(start - 1))) {
      addToken({ type: 'bareUrl', start, text, url });
    }
  }

  for (let match = pattern.exec(source); match; match = pattern.exec(source)) {
    const [text, label, url] = match;
    if (text === BOLD_MARKER || text === ITALIC_MARKER) {
      addMarker(text, match.index);
    } else if (label && url && isOpenableUrl(url)) {
      addToken({ type: 'labelledLink', start: match.index, text: label, url }, text.length);
    } else {
      addBareUrl(text, match.index);
    }
    if (consumedLength > match.index) {
      // The trimmed end of a bare URL may hold a closing marker.
      pattern.lastIndex = consumedLength;
    }
  }
  addTextUntil(source.length);
  return tokens;
}
