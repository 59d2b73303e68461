import {
  canPrecedeItalic,
  isOpenableUrl,
  isWordCharacter,
  ITALIC_MARKER,
  normalizeDigits,
  tokenizeText,
  type StyleMarker,
} from '@tern/protocol';
import { chunk } from 'es-toolkit';

import { replaceRange, type ComposerInput, type TextRange } from './composerInput';

const EMAIL_ADDRESS = /^[^\s@:/]+@[^\s@/]+\.[^\s@/]+$/;
const PHONE_NUMBER = /^\+?[\d()]{5,}$/;
const HOST_AND_PATH = /^[^\s.:/@]+(?:\.[^\s.:/@]+)+(?::\d+)?(?:[/?#].*)?$/;

function isOverlapping(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

function mergeRanges(ranges: TextRange[]): TextRange {
  return { start: Math.min(...ranges.map(({ start }) => start)), end: Math.max(...ranges.map(({ end }) => end)) };
}

/** Each range includes its two markers. */
function listStyledRanges({ text, selection }: ComposerInput, marker: StyleMarker): TextRange[] {
  const markerTokens = tokenizeText(text, true).filter((token) => token.type === 'marker' && token.text === marker);
  const markerRanges = markerTokens.map(({ start }) => ({ start, end: start + marker.length }));
  // The parser reads a pair of markers as text until something is typed between them.
  const emptyPair = { start: selection.start - marker.length, end: selection.start + marker.length };
  const hasEmptyPair = text.slice(emptyPair.start, emptyPair.end) === marker.repeat(2);
  return hasEmptyPair ? [emptyPair] : chunk(markerRanges, 2).map(mergeRanges);
}

function findEnclosingRange(input: ComposerInput, marker: StyleMarker): TextRange | undefined {
  const { selection } = input;
  return listStyledRanges(input, marker).find(({ start, end }) => start <= selection.start && selection.end <= end);
}

export function isStyleActive(input: ComposerInput, marker: StyleMarker): boolean {
  return findEnclosingRange(input, marker) !== undefined;
}

/** Adjusts the selection to positions where the parser accepts `marker`. A cursor selects its word. */
function getStylableRange({ text, selection, mentions }: ComposerInput, marker: StyleMarker): TextRange {
  const selectedText = text.slice(selection.start, selection.end);
  let start = selection.end - selectedText.trimStart().length;
  let end = start + selectedText.trim().length;
  if (start === end || marker === ITALIC_MARKER) {
    while (!canPrecedeItalic(text.charAt(start - 1))) {
      start -= 1;
    }
    while (isWordCharacter(text.charAt(end))) {
      end += 1;
    }
  }
  const tokens = tokenizeText(text, true);
  const links = tokens.flatMap((token, index) =>
    token.url ? { start: token.start, end: tokens[index + 1]?.start ?? text.length } : [],
  );
  const range = { start, end };
  return mergeRanges([range, ...[...links, ...mentions].filter((link) => isOverlapping(link, range))]);
}

function removeMarkers(input: ComposerInput, { start, end }: TextRange, { length }: StyleMarker): ComposerInput {
  const withoutClosing = replaceRange(input, { start: end - length, end }, '');
  const withoutBoth = replaceRange(withoutClosing, { start, end: start + length }, '');
  return { ...withoutBoth, selection: { start, end: end - 2 * length } };
}

function addMarkers(input: ComposerInput, { start, end }: TextRange, marker: StyleMarker): ComposerInput {
  const withClosing = replaceRange(input, { start: end, end }, marker);
  const withBoth = replaceRange(withClosing, { start, end: start }, marker);
  return { ...withBoth, selection: { start: start + marker.length, end: end + marker.length } };
}

/** Removes the style if the whole selection has it. Otherwise applies it, absorbing the parts that had it. */
export function toggleStyle(input: ComposerInput, marker: StyleMarker): ComposerInput {
  const enclosingRange = findEnclosingRange(input, marker);
  if (enclosingRange) {
    return removeMarkers(input, enclosingRange, marker);
  }
  const range = getStylableRange(input, marker);
  const absorbedRanges = listStyledRanges(input, marker).filter((styledRange) => isOverlapping(styledRange, range));
  const { start, end } = mergeRanges([range, ...absorbedRanges]);
  const unstyledInput = absorbedRanges.reduceRight(
    (result, absorbed) => removeMarkers(result, absorbed, marker),
    input,
  );
  return addMarkers(unstyledInput, { start, end: end - (input.text.length - unstyledInput.text.length) }, marker);
}

/** Returns the URL for a web address, e-mail address or phone number as people type it, or undefined. */
export function parseLinkAddress(typedAddress: string): string | undefined {
  const address = typedAddress.trim();
  const digits = normalizeDigits(address);
  if (PHONE_NUMBER.test(digits)) {
    return `tel:${digits.replace(/\(0\)|[()]/g, '')}`;
  }
  if (EMAIL_ADDRESS.test(address)) {
    return `mailto:${address}`;
  }
  const url = (HOST_AND_PATH.test(address) ? `https://${address}` : address)
    .replace(/\s/g, encodeURIComponent)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return isOpenableUrl(url) ? url : undefined;
}
