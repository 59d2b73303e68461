import { isWithinLength, MESSAGE_MAX_LENGTH, normalizeText } from '@tern/protocol';
import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { saveDraft } from '@/services/chat/saveDraft';

interface ComposerState {
  text: string;
  changeText: (text: string) => void;
  isTooLong: boolean;
  canSend: boolean;
  sendText: () => void;
}

export function useComposer(conversationId: string): ComposerState {
  const session = useSession();
  const showError = useShowError();
  const [text, setText] = useState(() => session.chatStore.getState().drafts[conversationId]?.text ?? '');
  const body = normalizeText(text);
  const isTooLong = !isWithinLength(body, MESSAGE_MAX_LENGTH);

  function setDraftText(draftText: string): void {
    setText(draftText);
    saveDraft(session, conversationId, { text: draftText });
  }

  return {
    text,
    changeText(changedText) {
      setDraftText(changedText);
      if (changedText !== '') {
        session.typing.reportTyping(conversationId);
      }
    },
    isTooLong,
    canSend: body !== '' && !isTooLong,
    sendText() {
      session.outbox.sendMessage(conversationId, { kind: 'text', body }).catch((error: Error) => {
        setDraftText(text);
        showError(error);
      });
      setDraftText('');
    },
  };
}
