import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOpenDirectChat } from '@/hooks/contacts/useOpenDirectChat';
import { useRelation } from '@/hooks/contacts/useRelation';

import { FriendRequestButtons } from './FriendRequestButtons';
import { FriendRequestForm } from './FriendRequestForm';

/** The next step with a user: message a friend, answer or withdraw a request, or send one. */
export function RelationActions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const relation = useRelation(userId);
  const { mutate: openChat, isPending } = useOpenDirectChat();

  switch (relation.type) {
    case 'self':
      return (
        <Text variant="callout" color="text-secondary" className="text-center">
          {t('contacts.relation.self')}
        </Text>
      );
    case 'friend':
      return <Button label={t('contacts.message')} icon="chat" isBusy={isPending} onPress={() => openChat(userId)} />;
    case 'stranger':
      return <FriendRequestForm toUserId={userId} />;
    case 'pending':
      return (
        <View className="flex-row items-center gap-1">
          <Text variant="preview" color="text-secondary" className="flex-1 pe-2">
            {t(
              relation.request.direction === 'sent'
                ? 'contacts.relation.requestSent'
                : 'contacts.relation.requestReceived',
            )}
          </Text>
          <FriendRequestButtons request={relation.request} />
        </View>
      );
  }
}
