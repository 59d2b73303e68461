import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatRowLayout } from '@/components/chats/ChatRowLayout';
import { MessagePreviewLine } from '@/components/chats/MessagePreviewLine';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useAssistantSummary } from '@/hooks/groups/useAssistant';

import { MentionMarker } from './MentionMarker';

export function AssistantRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getConversationTitle = useGetConversationTitle();
  const { leadingGroup, unreadGroupCount, unreadCount, hasMention, lastMessageAt } = useAssistantSummary();
  const name = leadingGroup ? getConversationTitle(leadingGroup) : t('groups.assistant.rowHint');

  return (
    <ChatRowLayout
      leading={<IconTile icon="inbox" color="primary" size={48} isRound />}
      title={t('groups.assistant.title')}
      isTitleBold={unreadCount > 0}
      timestamp={lastMessageAt || undefined}
      onPress={() => navigation.navigate('GroupAssistant')}
    >
      {hasMention && <MentionMarker />}
      <MessagePreviewLine>
        {unreadGroupCount > 1 ? t('groups.assistant.moreGroups', { name, count: unreadGroupCount - 1 }) : name}
      </MessagePreviewLine>
      <Badge count={unreadCount} label={t('chats.unreadCount', { count: unreadCount })} isMuted />
    </ChatRowLayout>
  );
}
