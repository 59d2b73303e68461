import type { NotificationContent } from '@tern/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { describeMessage } from '@/i18n/describeMessage';
import { watchMessages, type NotifiableMessage } from '@/services/notifications/watchMessages';

export function useMessageNotifications(): void {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const getUserName = useGetUserName();

  function getBody({ message, conversation, sender }: NotifiableMessage): string {
    const name = sender ? getUserName(sender) : t('groups.unknownMember');
    if (message.kind === 'system') {
      return t('notifications.addedToGroup', { name });
    }
    const { text } = describeMessage(t, message);
    return conversation.group ? t('notifications.groupMessage', { name, text }) : text;
  }

  const buildContent = useEffectEvent((notifiable: NotifiableMessage, showsPreviews: boolean): NotificationContent => {
    const { conversationId, seq } = notifiable.message;
    return {
      target: { type: 'message', conversationId, seq },
      title: showsPreviews ? getConversationTitle(notifiable.conversation) : t('common.appName'),
      body: showsPreviews ? getBody(notifiable) : t('notifications.newMessage'),
    };
  });

  useEffect(
    () =>
      watchMessages(session, {
        isConversationOpen(conversationId) {
          const { name, params = {} } = navigation.getState().routes.at(-1) ?? {};
          return name === 'Conversation' && 'conversationId' in params && params.conversationId === conversationId;
        },
        onNotifiableMessage: (notifiable) =>
          session.notifications.showNotification(({ showsPreviews }) => buildContent(notifiable, showsPreviews)),
      }),
    [navigation, session],
  );
}
