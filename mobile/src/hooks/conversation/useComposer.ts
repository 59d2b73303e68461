import {
  createTextContent,
  isWithinLength,
  MESSAGE_MAX_LENGTH,
  normalizeText,
  type Mention,
  type Message,
} from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import { saveDraft } from '@/services/chat/saveDraft';
import {
  applyTypedText,
  createComposerInput,
  insertMention,
  serializeComposerInput,
  type ComposerInput,
  type TextRange,
} from '@/utils/composerInput';

import { getDraftInput, useConversationView, useConversationViewStore } from './conversationView';
import { useTakeReply } from './useReply';

export interface ComposerState extends ComposerInput {
  isTooLong: boolean;
  canSend: boolean;
  /** Unlike a draft, an edit is not stored when the screen closes. */
  hasUnsavedEdit: boolean;
  /** Takes what the field reports. */
  changeText: (text: string) => void;
  changeSelection: (selection: TextRange) => void;
  /** Applies a button's change to the latest input, also when called from an earlier render. */
  transformInput: (transform: (input: ComposerInput) => ComposerInput) => void;
  insertMention: (mention: Mention, range: TextRange) => void;
  /** Sends the text, or saves it to the message that is being edited. */
  submitText: () => void;
  endEditing: () => void;
}

export function useComposer(conversationId: string): ComposerState {
  const session = useSession();
  const viewStore = useConversationViewStore();
  const showError = useShowError();
  const takeReply = useTakeReply(conversationId);
  const input = useConversationView((view) => view.input);
  const editedMessage = useConversationView((view) => view.editedMessage);
  const body = normalizeText(serializeComposerInput(input));
  const isTooLong = !isWithinLength(body, MESSAGE_MAX_LENGTH);
  const hasUnsavedEdit = editedMessage !== null && body !== editedMessage.body;

  function setInput(changedInput: ComposerInput, isSelectionControlled = false): void {
    viewStore.setState({ input: changedInput, isSelectionControlled });
    if (viewStore.getState().editedMessage) {
      return;
    }
    saveDraft(session, conversationId, { text: changedInput.text, mentions: changedInput.mentions });
    if (changedInput.text !== '') {
      session.typing.reportTyping(conversationId);
    }
  }

  function endEditing(): void {
    const draftInput = getDraftInput(session.chatStore, conversationId);
    viewStore.setState({ editedMessage: null, input: draftInput, isSelectionControlled: true });
  }

  function sendText(): void {
    const details = takeReply();
    session.outbox.sendMessage(conversationId, { ...createTextContent(body), details }).catch((error: Error) => {
      setInput(input);
      saveDraft(session, conversationId, { replyToSeq: details?.replyToSeq });
      showError(error);
    });
    // Writes run in order, so the text is in the outbox before its draft is deleted.
    setInput(createComposerInput());
  }

  function saveEdit(message: Message): void {
    endEditing();
    if (hasUnsavedEdit) {
      session.messageActions.editMessage(message, body).catch((error: Error) => {
        viewStore.setState({ editedMessage: message, input });
        showError(error);
      });
    }
  }

  return {
    ...input,
    isTooLong,
    canSend: body !== '' && !isTooLong,
    hasUnsavedEdit,
    changeText: (text) => setInput(applyTypedText(viewStore.getState().input, text)),
    changeSelection: (selection) =>
      viewStore.setState((view) => ({ input: { ...view.input, selection }, isSelectionControlled: false })),
    transformInput: (transform) => setInput(transform(viewStore.getState().input), true),
    insertMention: (mention, range) => setInput(insertMention(input, mention, range), true),
    submitText: () => (editedMessage ? saveEdit(editedMessage) : sendText()),
    endEditing,
  };
}
