import { UNDETERMINED_LANGUAGE, type Translation } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/hooks/app/useErrorText';
import { useShowToast } from '@/hooks/app/useToast';
import { NetworkError } from '@/services/api/NetworkError';

interface TranslationToasts {
  onSuccess: (translation: Translation) => void;
  onError: (error: unknown) => void;
}

/** Tells the user why a translation that they asked for shows no text. */
export function useTranslationToasts(): TranslationToasts {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return {
    onSuccess({ text, sourceLanguage }) {
      if (text === null) {
        const hasLanguage = sourceLanguage !== UNDETERMINED_LANGUAGE;
        showToast(t(hasLanguage ? 'translation.alreadyInYourLanguage' : 'translation.nothingToTranslate'));
      }
    },
    onError: (error) =>
      showToast(error instanceof NetworkError ? t('translation.needsConnection') : describeError(t, error)),
  };
}
