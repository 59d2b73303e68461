import type { Call, CallMedia, CallStart, Conversation } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { describeError } from '@/hooks/app/useErrorText';
import { useShowToast } from '@/hooks/app/useToast';
import { useIsBlocked } from '@/hooks/contacts/useBlocks';
import { MediaUnavailableError } from '@/services/calls/createParticipation';
import { getDirectConversationId } from '@/services/chat/getDirectConversationId';
import { selectLiveCall, type CurrentCall } from '@/stores/callStore';
import { selectConversation } from '@/stores/chatSelectors';

export type CallTarget = { conversationId: string } | { userId: string };

/** Each action shows its failure in a toast. */
interface CallActions {
  /** In a group it joins the live call, or else asks whom to ring. */
  startCall: (target: CallTarget, media: CallMedia) => void;
  ringMembers: (request: CallStart) => void;
  joinCall: (call: Call) => void;
  repeatCall: (endedCall: CurrentCall) => void;
}

export function useCanCall({ type, canSend, peer }: Conversation): boolean {
  return !useIsBlocked(peer?.id) && canSend && type !== 'self';
}

export function useShowCallError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (error) =>
    showToast(error instanceof MediaUnavailableError ? t('calls.mediaUnavailable') : describeError(t, error));
}

export function useStartCall(): CallActions {
  const session = useSession();
  const navigation = useAppNavigation();
  const showError = useShowCallError();
  const { calls, chatStore } = session;

  async function callTarget(target: CallTarget, media: CallMedia): Promise<void> {
    const conversationId =
      'userId' in target ? await getDirectConversationId(session, target.userId) : target.conversationId;
    const liveCall = selectLiveCall(calls.store.getState(), conversationId);
    if (liveCall) {
      await calls.joinCall(liveCall, media);
    } else if (selectConversation(chatStore.getState(), conversationId)?.type === 'group') {
      navigation.navigate('NewGroupCall', { conversationId, media });
    } else {
      await calls.startCall({ conversationId, media, calleeIds: [] });
    }
  }

  function ringMembers(request: CallStart): void {
    calls.startCall(request).catch(showError);
  }

  return {
    startCall: (target, media) => void callTarget(target, media).catch(showError),
    ringMembers,
    joinCall: (call) => void calls.joinCall(call).catch(showError),
    repeatCall({ conversationId, hasCamera }) {
      calls.closeEndedCall();
      callTarget({ conversationId }, hasCamera ? 'video' : 'voice').catch(showError);
    },
  };
}
