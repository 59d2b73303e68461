import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Conversation, MessageContent, UserProfile } from '@tern/protocol';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useShowError, useShowToast } from '@/hooks/app/useToast';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useContacts } from '@/hooks/contacts/useContacts';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { getSelfConversationId } from '@/services/account/getSelfConversationId';
import { forwardContents } from '@/services/chat/forwardContents';
import { getDirectConversationId } from '@/services/chat/getDirectConversationId';
import type { Session } from '@/services/createSession';
import { selectAllConversations } from '@/stores/chatSelectors';

/** The conversation of a `self` or `friend` target may not exist yet. */
export type ForwardTarget = { id: string; title: string } & (
  { type: 'self' } | { type: 'conversation'; conversation: Conversation } | { type: 'friend'; user: UserProfile }
);

async function getTargetConversationId(session: Session, target: ForwardTarget): Promise<string> {
  switch (target.type) {
    case 'self':
      return getSelfConversationId(session);
    case 'friend':
      return getDirectConversationId(session, target.user.id);
    case 'conversation':
      return target.conversation.id;
  }
}

/** Saved messages, then chats by latest message, then other friends. Incoming messages do not reorder them. */
export function useForwardTargets(): ForwardTarget[] {
  const { t } = useTranslation();
  const { chatStore } = useSession();
  const getConversationTitle = useGetConversationTitle();
  const getUserName = useGetUserName();
  const { data: contacts = [] } = useContacts();
  const [conversations] = useState(() =>
    orderBy(selectAllConversations(chatStore.getState()), [({ lastMessage }) => lastMessage?.createdAt ?? 0], ['desc']),
  );
  const peerIds = new Set(conversations.map(({ peer }) => peer?.id));

  const conversationTargets = conversations
    .filter(({ type, canSend }) => type !== 'self' && canSend)
    .map((conversation): ForwardTarget => ({
      type: 'conversation',
      id: conversation.id,
      title: getConversationTitle(conversation),
      conversation,
    }));
  const friendTargets = contacts
    .filter(({ user }) => !peerIds.has(user.id))
    .map(({ user }): ForwardTarget => ({ type: 'friend', id: user.id, title: getUserName(user), user }));
  return [{ type: 'self', id: 'self', title: t('me.savedMessages.title') }, ...conversationTargets, ...friendTargets];
}

export function useForward(contents: MessageContent[]): UseMutationResult<void, Error, ForwardTarget[]> {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn(targets: ForwardTarget[]) {
      // Resolving every target first keeps a failure from sending to only some of them.
      const conversationIds = await Promise.all(targets.map((target) => getTargetConversationId(session, target)));
      for (const conversationId of conversationIds) {
        await forwardContents(session, conversationId, contents);
      }
    },
    onSuccess(_result, targets) {
      const count = targets.length;
      showToast(
        count === 1
          ? t('messages.forward.sentTo', { name: targets[0]?.title ?? '' })
          : t('messages.forward.sent', { count }),
      );
    },
    onError: useShowError(),
  });
}
