import { foldForSearch } from '@tern/protocol';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

const MAX_LEADING_LENGTH = 18;

export interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into runs that match one of the search `terms` and runs that do not. */
export function splitByTerms(text: string, terms: string[]): TextRun[] {
  // Folding changes lengths, so each visible character is folded separately to map a match back to the original.
  const characters = collectGraphemes(text).map((original) => ({
    original,
    folded: foldForSearch(original),
  }));
  const foldedText = characters.map((character) => character.folded).join('');
  const matchFlags = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (let index = foldedText.indexOf(term); index >= 0; index = foldedText.indexOf(term, index + term.length)) {
      matchFlags.fill(true, index, index + term.length);
    }
  }

  const runs: TextRun[] = [];
  let offset = 0;
  for (const { original, folded } of characters) {
    const isMatch = matchFlags.slice(offset, offset + folded.length).includes(true);
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) {
      lastRun.text += original;
    } else {
      runs.push({ text: original, isMatch });
    }
    offset += folded.length;
  }
  return runs;
}

/** Shortens the text before the first match, at a word boundary if there is one, so that the match stays in view. */
export function trimLeadingRun(runs: TextRun[]): TextRun[] {
  const [firstRun, ...otherRuns] = runs;
  const characters = collectGraphemes(firstRun?.text ?? '');
  if (firstRun?.isMatch || otherRuns.length === 0 || characters.length <= MAX_LEADING_LENGTH) {
    return runs;
  }
  const leadingText = characters.slice(-MAX_LEADING_LENGTH).join('');
  return [{ text: `…${leadingText.replace(/^\S* /, '')}`, isMatch: false }, ...otherRuns];
}
