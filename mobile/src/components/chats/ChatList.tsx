import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { NoResults } from '@/components/ui/NoResults';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useChatList } from '@/hooks/chats/useChatList';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { matchesQuery } from '@/utils/text';

import { ChatRow } from './ChatRow';

export function ChatList({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const { conversations, hasFailed, refreshList } = useChatList();

  if (!conversations) {
    return hasFailed ? <ErrorState description={t('errors.network')} onRetry={refreshList} /> : <Skeleton />;
  }
  if (conversations.length === 0) {
    return (
      <EmptyState
        icon="forum"
        title={t('chats.empty.title')}
        description={t('chats.empty.description')}
        action={{ label: t('chats.empty.action'), icon: 'person-add', onPress: () => navigation.navigate('AddFriend') }}
      />
    );
  }
  return (
    <FlashList
      data={conversations.filter((conversation) => matchesQuery(getConversationTitle(conversation), query))}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ChatRow conversation={item} />}
      ListEmptyComponent={<NoResults query={query} />}
      // Otherwise a chat that moves to the top would land above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
