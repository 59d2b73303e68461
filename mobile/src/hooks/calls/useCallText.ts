import { useTranslation } from 'react-i18next';

import { useServerNow } from '@/hooks/app/useTime';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useConversation } from '@/hooks/conversation/useConversation';
import { formatDuration } from '@/i18n/timeFormatter';
import { selectCallPhase, type CallPhase } from '@/stores/callStore';

import { useCallState } from './useCallState';

// Shorter than a second, so that timer drift never skips a displayed second.
const TIMER_INTERVAL_MS = 500;

/** Empty for the moment until a conversation that began with this call has synced. */
export function useCallTitle(conversationId: string): string {
  const conversation = useConversation(conversationId);
  const getConversationTitle = useGetConversationTitle();
  return conversation ? getConversationTitle(conversation) : '';
}

export function useCallPhase(): CallPhase {
  return useCallState(selectCallPhase);
}

/** The current call's timer, or what it is doing instead. */
export function useCallStatusText(): string {
  const { t } = useTranslation();
  const now = useServerNow(TIMER_INTERVAL_MS);
  const phase = useCallPhase();
  const startedAt = useCallState(({ current }) => current?.call?.startedAt);
  const endReason = useCallState(({ current }) => current?.endReason);

  if (phase === 'active') {
    return formatDuration(Math.max(0, Math.floor((now - (startedAt ?? now)) / 1000))).padStart(5, '0');
  }
  return phase === 'ended' ? t(`calls.endReason.${endReason ?? 'ended'}`) : t(`calls.phase.${phase}`);
}
