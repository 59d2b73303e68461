import type { SearchHit } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useTargetLanguage } from '@/hooks/translation/useTargetLanguage';

/** A message that matched only by its translation must show it, or the user could not see why it was found. */
export function useShowHitTranslation(): (hit: SearchHit) => void {
  const { scope, translations } = useSession();
  const targetLanguage = useTargetLanguage();
  return ({ message, translatedText }) => {
    if (translatedText !== null && targetLanguage) {
      scope.runInBackground(translations.showTranslation(message, targetLanguage));
    }
  };
}
