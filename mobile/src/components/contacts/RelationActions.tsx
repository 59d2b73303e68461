import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useOpenDirectChat } from '@/hooks/contacts/useOpenDirectChat';
import { useRelation } from '@/hooks/contacts/useRelation';

import { FriendRequestButtons } from './FriendRequestButtons';
import { FriendRequestForm } from './FriendRequestForm';
import { RelationStatus } from './RelationStatus';
import { UnblockButton } from './UnblockButton';

/** The next step with a user: message a friend, unblock, answer or withdraw a request, or send one. */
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
    case 'blocked':
      return (
        <RelationStatus text={t('contacts.blocking.notice')}>
          <UnblockButton userId={userId} />
        </RelationStatus>
      );
    case 'pending': {
      const isSent = relation.request.direction === 'sent';
      return (
        <RelationStatus text={t(isSent ? 'contacts.relation.requestSent' : 'contacts.relation.requestReceived')}>
          <FriendRequestButtons request={relation.request} />
        </RelationStatus>
      );
    }
  }
}
