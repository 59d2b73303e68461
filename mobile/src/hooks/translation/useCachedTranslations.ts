import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';

/** Call it before `useTimeline`: translations are then read first, and bubbles appear at their final height. */
export function useCachedTranslations(conversationId: string): void {
  const { translations } = useSession();
  useEffect(() => translations.openConversation(conversationId), [conversationId, translations]);
}
