import { formatLink, formatMention, parseMentionUrl, tokenizeText, type Mention } from '@tern/protocol';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** UTF-16 indices; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** An `@Name` that was chosen in the picker. Editing the name turns it into ordinary text. */
export interface MentionRange extends TextRange {
  userId: string;
}

export interface ComposerInput {
  text: string;
  /** In text order. */
  mentions: MentionRange[];
  selection: TextRange;
}

export function createComposerInput(text = '', mentions: MentionRange[] = []): ComposerInput {
  return { text, mentions, selection: { start: text.length, end: text.length } };
}

/** Leaves the cursor after `replacement`. */
export function replaceRange(input: ComposerInput, { start, end }: TextRange, replacement: string): ComposerInput {
  const cursor = start + replacement.length;
  const shift = cursor - end;
  const earlierMentions = input.mentions.filter((mention) => mention.end <= start);
  const laterMentions = input.mentions
    .filter((mention) => mention.start >= end)
    .map((mention) => ({ ...mention, start: mention.start + shift, end: mention.end + shift }));
  return {
    text: input.text.slice(0, start) + replacement + input.text.slice(end),
    mentions: [...earlierMentions, ...laterMentions],
    selection: { start: cursor, end: cursor },
  };
}

/** Deletes the selection, or the visible character before the cursor. */
export function deleteBackward(input: ComposerInput): ComposerInput {
  const { start, end } = input.selection;
  const previousCharacter = start === end ? (collectGraphemes(input.text.slice(0, start)).at(-1) ?? '') : '';
  return replaceRange(input, { start: start - previousCharacter.length, end }, '');
}

/** Finds the changed range by comparing the texts. The field reports its selection separately. */
export function applyTypedText(input: ComposerInput, text: string): ComposerInput {
  const maxCommonLength = Math.min(input.text.length, text.length);
  let suffixLength = 0;
  while (suffixLength < maxCommonLength && input.text.at(-suffixLength - 1) === text.at(-suffixLength - 1)) {
    suffixLength += 1;
  }
  let start = 0;
  while (start < maxCommonLength - suffixLength && input.text[start] === text[start]) {
    start += 1;
  }
  const replacement = text.slice(start, text.length - suffixLength);
  const { mentions } = replaceRange(input, { start, end: input.text.length - suffixLength }, replacement);
  return { ...input, text, mentions };
}

export function insertMention(input: ComposerInput, { userId, name }: Mention, range: TextRange): ComposerInput {
  const label = `@${name}`;
  const changedInput = replaceRange(input, range, `${label} `);
  const mentions = [...changedInput.mentions, { userId, start: range.start, end: range.start + label.length }];
  return { ...changedInput, mentions: mentions.sort((first, second) => first.start - second.start) };
}

/** Returns the message body, in which each mention is a link. */
export function serializeComposerInput({ text, mentions }: ComposerInput): string {
  return mentions.reduceRight(
    (body, { userId, start, end }) =>
      body.slice(0, start) + formatMention({ userId, name: text.slice(start + 1, end) }) + body.slice(end),
    text,
  );
}

/** The inverse of `serializeComposerInput`. */
export function parseComposerInput(body: string): ComposerInput {
  const mentions: MentionRange[] = [];
  let inputText = '';
  for (const { type, text, url = '' } of tokenizeText(body, true)) {
    const userId = text.startsWith('@') ? parseMentionUrl(url) : undefined;
    if (userId) {
      mentions.push({ userId, start: inputText.length, end: inputText.length + text.length });
    }
    inputText += type === 'labelledLink' && !userId ? formatLink(text, url) : text;
  }
  return createComposerInput(inputText, mentions);
}
