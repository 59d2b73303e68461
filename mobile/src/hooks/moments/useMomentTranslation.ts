import { useMutation } from '@tanstack/react-query';
import type { Translation } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useTargetLanguage } from '@/hooks/translation/useTargetLanguage';
import { useTranslationToasts } from '@/hooks/translation/useTranslationToasts';
import { translateMoment } from '@/services/api/moments';

const TRANSLATION_CACHE_DURATION_MS = 60 * 60_000;

export interface MomentTranslation {
  /** Set while a translation is shown. */
  translation: Translation | undefined;
  isPending: boolean;
  /** Undefined if the server has no translator. */
  toggleTranslation: (() => void) | undefined;
}

/** Translates a post, or its comment `commentId`. Key the calling component by that id. */
export function useMomentTranslation(momentId: string, commentId?: string): MomentTranslation {
  const { http, queryClient } = useSession();
  const targetLanguage = useTargetLanguage();
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: (target: string) =>
      queryClient.ensureQueryData({
        queryKey: ['momentTranslation', commentId ?? momentId, target],
        queryFn: () => translateMoment(http, momentId, { commentId, target }),
        gcTime: TRANSLATION_CACHE_DURATION_MS,
        retry: false,
      }),
    ...useTranslationToasts(),
  });
  const translation = data?.text ? data : undefined;
  return {
    translation,
    isPending,
    toggleTranslation: targetLanguage ? () => (translation ? reset() : mutate(targetLanguage)) : undefined,
  };
}
