import { findReactionEmoji, getPlainText, type Message } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import type { DisplayedMessage } from '@/database/outbox';
import { useShowError, useShowToast } from '@/hooks/app/useToast';
import { parseComposerInput } from '@/utils/composerInput';

import { listItemMessages, type MessageItem } from './buildTimelineItems';
import { useConversationViewStore } from './conversationView';

/** Each action reports its failure in a toast. */
interface ItemActions {
  /** The row's text without markup; empty if it has none. */
  plainText: string;
  ownEmoji: string | null;
  /** Choosing `ownEmoji` again removes it. */
  toggleReaction: (emoji: string) => void;
  copyText: () => void;
  startEditing: () => void;
  recallMessages: () => void;
  deleteMessages: () => void;
}

export function isStoredMessage(message: DisplayedMessage): message is Message {
  return message.seq !== undefined;
}

/** Recall and delete apply to every photo of an album. */
export function useMessageActions(item: MessageItem): ItemActions {
  const { t } = useTranslation();
  const { adapters, credentials, messageActions, outbox } = useSession();
  const viewStore = useConversationViewStore();
  const showError = useShowError();
  const showToast = useShowToast();
  const { message } = item;
  const messages = listItemMessages(item);
  const storedMessages = messages.filter(isStoredMessage);
  const plainText = messages.map(getPlainText).filter(Boolean).join('\n');
  const ownEmoji = findReactionEmoji(message, credentials.userId);

  return {
    plainText,
    ownEmoji,
    toggleReaction(emoji) {
      if (isStoredMessage(message)) {
        messageActions.setReaction(message, emoji === ownEmoji ? null : emoji).catch(showError);
      }
    },
    copyText() {
      adapters.copyText(plainText).then(() => showToast(t('messages.copied')), showError);
    },
    startEditing() {
      viewStore.setState(({ inputFocusCount }) => ({
        editedMessage: storedMessages[0] ?? null,
        input: parseComposerInput(message.body ?? ''),
        isSelectionControlled: true,
        inputFocusCount: inputFocusCount + 1,
      }));
    },
    recallMessages() {
      Promise.all(storedMessages.map(messageActions.recallMessage)).catch(showError);
    },
    deleteMessages() {
      const unsentMessages = messages.filter(({ seq }) => seq === undefined);
      Promise.all(unsentMessages.map(({ id }) => outbox.cancelMessage(id))).catch(showError);
      if (storedMessages.length > 0) {
        messageActions.deleteMessages(message.conversationId, storedMessages).catch(showError);
      }
    },
  };
}
