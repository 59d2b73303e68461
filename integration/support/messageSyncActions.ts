import { hasErrorCode, type Message } from '@tern/protocol';
import { remove } from 'es-toolkit';

import type { MessageActions } from '@/services/chat/createMessageActions';

import type { ActionContext } from './syncActions';

const CANDIDATE_COUNT = 6;

type ChangeMessage = (actions: MessageActions, message: Message, randomValue: number) => Promise<void>;

/** A device may act on a message that another one has recalled or deleted meanwhile, or in a group that its user has left. */
function ignoreOutdatedTarget(error: unknown) {
  if (
    !hasErrorCode(error, 'not_found') &&
    !hasErrorCode(error, 'conversation_read_only') &&
    !hasErrorCode(error, 'message_not_changeable')
  ) {
    throw error;
  }
}

function defineAction(target: 'own' | 'any', changeMessage: ChangeMessage) {
  return {
    weight: 3,
    async runAction({ device, conversationId, randomValue }: ActionContext) {
      const { credentials, messageActions, scope } = device.session;
      const messages = await device.getCachedMessages(conversationId);
      const candidates = messages.filter(({ senderId }) => target === 'any' || senderId === credentials.userId);
      // Index 0 selects the oldest cached message, which other devices may not have.
      const message = candidates.at(-(randomValue % CANDIDATE_COUNT));
      if (message) {
        scope.runInBackground(changeMessage(messageActions, message, randomValue).catch(ignoreOutdatedTarget));
      }
      return message;
    },
  };
}

const deleteAction = defineAction('any', (actions, message) =>
  actions.deleteMessages(message.conversationId, [message]),
);

export const MESSAGE_SYNC_ACTIONS = {
  recall: defineAction('own', (actions, message) => actions.recallMessage(message)),
  edit: defineAction('own', (actions, message, randomValue) => actions.editMessage(message, `**Edit** ${randomValue}`)),
  react: defineAction('any', (actions, message, randomValue) =>
    actions.setReaction(message, ['👍', '🎉', '❤️', '😂', null][randomValue % 5]),
  ),
  deleteForMe: {
    weight: 2,
    async runAction(context: ActionContext) {
      const message = await deleteAction.runAction(context);
      // The final history need not contain a deleted message.
      remove(context.sentMessageIds, (id) => id === message?.id);
    },
  },
};
