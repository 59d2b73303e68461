const OPENABLE_URL = /^(?:https?:\/\/|mailto:|tel:|tern:\/\/)\S+$/i;
const USER_URL = /^tern:\/\/users\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const SENTENCE_PUNCTUATION = ".,;:!?'*…،؛؟।";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

/** `[label](url)`, with the label and the URL as groups. The URL may contain balanced parentheses. */
export const LABELLED_LINK_PATTERN = /\[([^[\]\n]+)\]\(((?:[^\s()]|\([^\s()]*\))+)\)/;

/** Ends at white space, a quotation mark, CJK punctuation or `**`. */
export const BARE_URL_PATTERN =
  /(?:https?:\/\/|www\.)(?![.,])(?:(?!\*\*)[^\s<>"«»“”‘’，。、；：！？（）「」『』【】《》])+/;

export interface Mention {
  userId: string;
  name: string;
}

export function isOpenableUrl(url: string): boolean {
  return OPENABLE_URL.test(url);
}

/** Brackets and line breaks would end the label, so they are replaced. */
export function formatLink(label: string, url: string): string {
  return `[${label.replaceAll('[', '(').replaceAll(']', ')').replaceAll('\n', ' ')}](${url})`;
}

export function formatMention({ userId, name }: Mention): string {
  return formatLink(`@${name}`, `tern://users/${userId}`);
}

/** Returns the user id in a mention's URL, and undefined for any other URL. */
export function parseMentionUrl(url: string): string | undefined {
  return USER_URL.exec(url)?.[1];
}

/** Removes the end of a BARE_URL_PATTERN match that belongs to the sentence: punctuation and unmatched brackets. */
export function trimBareUrl(match: string, extraPunctuation: string): string {
  const punctuation = SENTENCE_PUNCTUATION + extraPunctuation;
  const unmatchedCounts = new Map(
    Object.entries(OPENING_BRACKETS).map(([closing, opening]) => [
      closing,
      match.split(closing).length - match.split(opening).length,
    ]),
  );

  let length = match.length;
  for (; length > 0; length -= 1) {
    const character = match.charAt(length - 1);
    const unmatchedCount = unmatchedCounts.get(character) ?? 0;
    if (unmatchedCount > 0) {
      unmatchedCounts.set(character, unmatchedCount - 1);
    } else if (!punctuation.includes(character)) {
      break;
    }
  }
  return match.slice(0, length);
}
