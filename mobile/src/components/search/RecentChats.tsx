import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useChatList } from '@/hooks/chats/useChatList';

import { ChatResultRow } from './ChatResultRow';

const RECENT_CHAT_COUNT = 5;

/** What Search shows before anything is typed. */
export function RecentChats(): ReactNode {
  const { t } = useTranslation();
  const { conversations = [] } = useChatList();
  if (conversations.length === 0) {
    return <EmptyState icon="search" title={t('search.intro.title')} description={t('search.intro.description')} />;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <SectionTitle title={t('search.sections.recent')} />
      {conversations.slice(0, RECENT_CHAT_COUNT).map((conversation) => (
        <ChatResultRow key={conversation.id} conversation={conversation} query="" />
      ))}
      <Text variant="subtitle" color="text-secondary" className="px-10 py-5 text-center">
        {t('search.intro.description')}
      </Text>
    </ScrollView>
  );
}
