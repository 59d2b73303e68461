import { UNDETERMINED_LANGUAGE } from '@tern/protocol';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface Translator {
  /** Detects the language of `text` and translates it. Both languages are BCP 47 tags. */
  translateText: (text: string, targetLanguage: string) => Promise<{ text: string; sourceLanguage: string }>;
}

const libreTranslateReplySchema = z.object({
  translatedText: z.string().min(1),
  detectedLanguage: z.object({ language: z.string(), confidence: z.number() }),
});

/** Speaks to a LibreTranslate server that the operator hosts at `baseUrl`. */
export function createLibreTranslator(baseUrl: string, apiKey?: string, timeoutMs = DEFAULT_TIMEOUT_MS): Translator {
  const endpointUrl = `${baseUrl.replace(/\/$/, '')}/translate`;
  return {
    async translateText(text, targetLanguage) {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ q: text, source: 'auto', target: targetLanguage, format: 'text', api_key: apiKey }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        // The error body is left out because it can quote the user's text.
        await response.body?.cancel();
        throw new Error(`LibreTranslate responded with status ${response.status} for target ${targetLanguage}`);
      }

      const { translatedText, detectedLanguage } = libreTranslateReplySchema.parse(await response.json());
      // LibreTranslate reports undetectable text as English with confidence 0.
      const sourceLanguage = detectedLanguage.confidence > 0 ? detectedLanguage.language : UNDETERMINED_LANGUAGE;
      return { text: translatedText, sourceLanguage };
    },
  };
}
