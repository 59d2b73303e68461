import { foldForSearch, truncateGraphemes } from '@tern/protocol';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

const MAX_LARGE_EMOJI_COUNT = 3;
const MAX_LARGE_EMOJI_TEXT_LENGTH = 50;
const EMOJI = /\p{Emoji_Presentation}|\p{Emoji}\uFE0F/u;
const NAME_PART = /[^\s\p{P}]\S*/gu;
const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Skips punctuation, as in "Maya (work)". */
export function getInitials(name: string): string {
  const nameParts = name.match(NAME_PART) ?? [name];
  const initialParts = nameParts.filter((_part, index) => index === 0 || index === nameParts.length - 1);
  return initialParts.map((part) => truncateGraphemes(part, 1).toUpperCase()).join('');
}

/** Whether `text` is one to three emoji and nothing else. */
export function isLargeEmojiText(text: string): boolean {
  if (text.length > MAX_LARGE_EMOJI_TEXT_LENGTH) {
    return false;
  }
  const graphemes = collectGraphemes(text.replaceAll(' ', ''));
  return (
    graphemes.length > 0 &&
    graphemes.length <= MAX_LARGE_EMOJI_COUNT &&
    graphemes.every((grapheme) => EMOJI.test(grapheme))
  );
}

/** Follows the first letter, as the Unicode bidirectional algorithm does. */
export function getTextDirection(text: string): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LETTER.test(FIRST_LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/** Ignores case and accents. An empty `query` matches everything. */
export function matchesQuery(text: string, query: string): boolean {
  return query === '' || foldForSearch(text).includes(foldForSearch(query.trim()));
}
