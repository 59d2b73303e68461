import { FlashList } from '@shopify/flash-list';
import type { FriendRequest } from '@tern/protocol';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useFriendRequests } from '@/hooks/contacts/useFriendRequests';

import { FriendRequestRow } from './FriendRequestRow';

export function FriendRequestList({ direction }: Pick<FriendRequest, 'direction'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestsQuery = useFriendRequests();
  if (!requestsQuery.data) {
    return <QueryFallback query={requestsQuery} />;
  }

  const requests = requestsQuery.data.filter((request) => request.direction === direction);
  if (requests.length === 0) {
    return (
      <EmptyState
        icon={direction === 'received' ? 'move-to-inbox' : 'outbox'}
        title={t(`contacts.requests.empty.${direction}.title`)}
        description={t(`contacts.requests.empty.${direction}.description`)}
        action={{ label: t('chats.empty.action'), icon: 'person-add', onPress: () => navigation.navigate('AddFriend') }}
      />
    );
  }

  const [pendingRequests, earlierRequests] = partition(requests, (request) => request.status === 'pending');
  return (
    <FlashList
      data={[...pendingRequests, ...earlierRequests]}
      keyExtractor={(request) => request.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <>
          {index === pendingRequests.length && <SectionTitle title={t('contacts.requests.earlier')} />}
          <FriendRequestRow request={item} />
        </>
      )}
    />
  );
}
