import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export { countGraphemes };

// With the `u` flag a valid surrogate pair is one code point, so only unpaired surrogates match.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const CONTROL_AND_DIRECTION_CHARACTERS = /[\p{Cc}\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/gu;
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]+$/u;
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F]/g;
const ZERO_DIGIT_CODE_POINTS = [0x0966, 0x06f0, 0x0660];

// The longest emoji has 15 UTF-16 code units; combining marks could make one grapheme arbitrarily long.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
// A code unit takes at most 3 bytes of UTF-8, so a text of this length fits in PAYLOAD_MAX_BYTES.
const MAX_CODE_UNITS = 70_000;

/** Removes NUL and replaces lone surrogates, neither of which PostgreSQL can store, then trims. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATES, '\uFFFD').trim();
}

/** Normalises single-line text: also collapses white space and removes control and direction characters. */
export function normalizeName(name: string): string {
  const line = name.replace(/\s+/g, ' ').replace(CONTROL_AND_DIRECTION_CHARACTERS, '');
  return INVISIBLE_TEXT.test(line) ? '' : normalizeText(line).normalize('NFC');
}

/** Converts full-width, Arabic and Devanagari digits to ASCII, and removes spaces, dashes and format characters. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}]/gu, '')
    .replace(NON_LATIN_DIGITS, (digit) => {
      const codePoint = digit.charCodeAt(0);
      return String(codePoint - Math.max(...ZERO_DIGIT_CODE_POINTS.filter((zero) => zero <= codePoint)));
    });
}

// Latin accents, Arabic vowel signs, the Devanagari nukta and the emoji variation selector.
const OPTIONAL_MARKS = /[\u0300-\u036F]|[\u064B-\u065F]|\u0670|\u093C|\uFE0F/g;
// Unicode does not decompose these, but users enter both forms.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SEARCH_VARIANTS = new RegExp(`[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`, 'g');

/** Returns the form in which two texts are compared by search: lower case, without accents. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(SEARCH_VARIANTS, (character) => SEARCH_EQUIVALENTS[character] ?? character);
}

export function truncateGraphemes(text: string, maxLength: number): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    if (graphemes.length === maxLength) {
      break;
    }
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}

export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) {
    return true;
  }
  const maxCodeUnits = Math.min(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, MAX_CODE_UNITS);
  return text.length <= maxCodeUnits && countGraphemes(text) <= maxLength;
}

/** A schema for multi-line text of at most `maxLength` visible characters. */
export function createTextSchema(maxLength: number, normalize = normalizeText): z.ZodString {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => isWithinLength(text, maxLength), `must have at most ${maxLength} characters`);
}

/** A schema for single-line text of at most `maxLength` visible characters. */
export function createNameSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength, normalizeName);
}
