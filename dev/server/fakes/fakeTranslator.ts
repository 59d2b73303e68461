import { UNDETERMINED_LANGUAGE } from '@tern/protocol';
import type { Translator } from '@tern/server/adapters/translator';
import { once } from 'es-toolkit';

/** The languages that the app offers. A shorter list makes the detection of short texts more accurate. */
const LANGUAGE_CODES = 'en es zh ar hi vi pt fr de it ja ko ru uk tr ms th bn nl pl sv'.split(' ');

export interface FakeTranslator extends Translator {
  /** Every text that the server has asked to translate. */
  requestedTexts: string[];
}

/** Detects the language and returns `[es→en] text`. */
export function createFakeTranslator(): FakeTranslator {
  const requestedTexts: string[] = [];
  // Loaded on first use, because most test servers never translate.
  const loadDetector = once(async () => {
    const { eld } = await import('eld/medium');
    eld.setLanguageSubset(LANGUAGE_CODES);
    return eld;
  });

  return {
    requestedTexts,
    async translateText(text, targetLanguage) {
      requestedTexts.push(text);
      const sourceLanguage = (await loadDetector()).detect(text).language || UNDETERMINED_LANGUAGE;
      return { sourceLanguage, text: `[${sourceLanguage}→${targetLanguage}] ${text}` };
    },
  };
}
