import { formatLink, tokenizeText, type TextToken } from '@tern/protocol';

// Translation engines may add spaces inside the braces.
const PLACEHOLDER = /\{ ?(\d+) ?\}/g;

export interface MaskedText {
  /** The text with `{0}`, `{1}`, … instead of its links and mentions. */
  maskedText: string;
  links: string[];
}

/** Also removes bold and italic markers, which a translator would move or leave unpaired. */
export function maskLinks(source: string, hasMarkup: boolean): MaskedText {
  const links: string[] = [];

  function createPlaceholder(link: string): string {
    links.push(link);
    return `{${links.length - 1}}`;
  }

  function maskToken({ type, text, url = '' }: TextToken): string {
    switch (type) {
      case 'marker':
        return '';
      case 'bareUrl':
        return createPlaceholder(text);
      case 'labelledLink':
        return createPlaceholder(formatLink(text, url));
      case 'text':
        // Text that looks like a placeholder is masked too, so that restoring is unambiguous.
        return text.replace(PLACEHOLDER, createPlaceholder);
    }
  }

  return { maskedText: tokenizeText(source, hasMarkup).map(maskToken).join(''), links };
}

/** A bare URL that touches a word would absorb it, as happens in languages that are written without spaces. */
function getSeparator(adjacentCharacter: string): string {
  return /[\p{L}\p{N}{]/u.test(adjacentCharacter) ? ' ' : '';
}

/** Reverses `maskLinks`. A link whose placeholder the translator dropped is appended. */
export function restoreLinks({ maskedText, links }: MaskedText): string {
  const restoredIndexes = new Set<number>();
  const restoredText = maskedText.replace(PLACEHOLDER, (placeholder, index: string, offset: number) => {
    restoredIndexes.add(Number(index));
    return [
      getSeparator(maskedText.charAt(offset - 1)),
      links[Number(index)] ?? placeholder,
      getSeparator(maskedText.charAt(offset + placeholder.length)),
    ].join('');
  });
  return [restoredText, ...links.filter((_link, index) => !restoredIndexes.has(index))].join(' ');
}
