import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useTransferNotifications } from '@/hooks/devices/useTransferNotifications';
import { watchFriendRequests } from '@/services/notifications/watchFriendRequests';

import { useMessageNotifications } from './useMessageNotifications';

/** Gives the notification service its texts and navigation. Call it once, from the stack's first screen. */
export function useNotifications(): void {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { notifications } = session;

  useMessageNotifications();
  useTransferNotifications();

  useEffect(() => {
    notifications.setLocale(i18n.language, t('notifications.channels', { returnObjects: true }));
  }, [i18n.language, notifications, t]);

  useEffect(
    () =>
      watchFriendRequests(session, ({ user }) =>
        session.notifications.showNotification(({ showsPreviews }) => ({
          target: { type: 'friendRequest', userId: user.id },
          title: showsPreviews ? user.displayName : t('common.appName'),
          body: showsPreviews ? t('notifications.friendRequest') : t('notifications.newFriendRequest'),
        })),
      ),
    [session, t],
  );

  useEffect(
    () =>
      notifications.onResponse('message', ({ target }) => {
        if (target.type === 'message') {
          navigation.navigate('Conversation', { conversationId: target.conversationId }, { pop: true });
        }
      }),
    [navigation, notifications],
  );

  useEffect(
    () =>
      notifications.onResponse('friendRequest', () => navigation.navigate('FriendRequests', undefined, { pop: true })),
    [navigation, notifications],
  );
}
