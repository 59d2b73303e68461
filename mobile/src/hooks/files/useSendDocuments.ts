import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { useTakeReply } from '@/hooks/conversation/useReply';

/** Returns a function that opens the document picker and sends each chosen file. A refused file stops no other. */
export function useSendDocuments(conversationId: string, onPick: () => void): () => void {
  const { adapters, outbox, transfers } = useSession();
  const takeReply = useTakeReply(conversationId);
  const showError = useShowError();

  async function sendDocuments(): Promise<void> {
    const files = await adapters.files.pickDocuments();
    if (files.length > 0) {
      onPick();
    }
    for (const file of files) {
      await transfers
        .importFile(file, 'file')
        .then((attachment) => outbox.sendImportedFile(conversationId, attachment, { details: takeReply() }))
        .catch(showError);
    }
  }

  return () => {
    sendDocuments().catch(showError);
  };
}
