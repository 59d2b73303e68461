import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Conversation } from '@tern/protocol';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantRow } from '@/components/groups/AssistantRow';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useChatList } from '@/hooks/chats/useChatList';

import { ChatRow } from './ChatRow';

export function ChatList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { conversations, hasFailed, refreshList } = useChatList();
  const listRef = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(listRef);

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
      ref={listRef}
      data={conversations.filter((conversation) => conversation.mode !== 'assistant')}
      ListHeaderComponent={
        <>
          <NotificationPrompt />
          {conversations.some((conversation) => conversation.group) && <AssistantRow />}
        </>
      }
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => <ChatRow conversation={item} />}
      // Otherwise a chat that moves to the top would land above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
