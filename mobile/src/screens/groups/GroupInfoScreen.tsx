import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChatRemovalCard } from '@/components/chats/ChatRemovalCard';
import { ConversationOptionRows } from '@/components/chats/ConversationOptionRows';
import { GroupExitRow } from '@/components/groups/GroupExitRow';
import { GroupHeading } from '@/components/groups/GroupHeading';
import { MembersCard } from '@/components/groups/MembersCard';
import { ModeCard } from '@/components/groups/ModeCard';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useConversation } from '@/hooks/conversation/useConversation';
import type { ScreenProps } from '@/navigation/routes';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const group = conversation?.group;
  const isMember = group?.status === 'active';
  const isOwner = group?.ownerId === useOwnUserId();

  return (
    <Screen background="grouped" header={<Header title={t('groups.info.title')} />}>
      {group && (
        <ScrollView contentContainerClassName="pb-6" keyboardShouldPersistTaps="handled">
          <GroupHeading conversationId={conversationId} group={group} />
          {isMember && <ModeCard conversation={conversation} />}
          <ConversationOptionRows conversation={conversation} />
          {isMember && <MembersCard conversationId={conversationId} />}
          <ChatRemovalCard conversation={conversation}>
            {isMember && (
              <GroupExitRow
                conversationId={conversationId}
                action="leave"
                description={t(`groups.leave.${isOwner && group.memberCount > 1 ? 'ownerDescription' : 'description'}`)}
              />
            )}
            {isOwner && (
              <GroupExitRow
                conversationId={conversationId}
                action="dissolve"
                description={t('groups.dissolve.description')}
              />
            )}
          </ChatRemovalCard>
        </ScrollView>
      )}
    </Screen>
  );
}
