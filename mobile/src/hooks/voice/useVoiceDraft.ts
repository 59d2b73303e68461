import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { useTakeReply } from '@/hooks/conversation/useReply';

export function useVoiceDraft(conversationId: string): { sendDraft: () => void; deleteDraft: () => void } {
  const { voice } = useSession();
  const takeReply = useTakeReply(conversationId);
  const showError = useShowError();
  return {
    sendDraft() {
      voice.stopPlayback();
      voice.sendDraft(conversationId, takeReply()).catch(showError);
    },
    deleteDraft() {
      voice.deleteDraft(conversationId).catch(showError);
    },
  };
}
