import { GROUP_MAX_MEMBER_COUNT } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useOwnUserId } from '@/hooks/account/useAccount';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useShowToast } from '@/hooks/app/useToast';
import { useMemberList } from '@/hooks/groups/useMemberList';

import { ActionRow } from './ActionRow';
import { MemberActions } from './MemberActions';
import { MEMBER_AVATAR_SIZE, MemberRow } from './MemberRow';

const MAX_SHOWN_MEMBER_COUNT = 8;

export function MembersCard({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const ownUserId = useOwnUserId();
  const { query, members, ownerId, handleMemberPress, selectedMember, clearSelection } = useMemberList(conversationId);

  if (!members) {
    return (
      <Card title={t('groups.info.members')}>
        {/* The skeleton has no height of its own. */}
        <View className={query.error ? '' : 'h-[215px]'}>
          <QueryFallback query={query} />
        </View>
      </Card>
    );
  }

  const isFull = members.length >= GROUP_MAX_MEMBER_COUNT;
  const hasMore = members.length > MAX_SHOWN_MEMBER_COUNT;
  return (
    <>
      <Card title={t('groups.info.members')}>
        {/* The rows draw their own hairlines, and the margin hides the last one. */}
        <View className="-mb-px">
          {ownerId === ownUserId && (
            <ActionRow
              icon="person-add"
              iconSize={MEMBER_AVATAR_SIZE}
              label={t('groups.info.addMembers')}
              onPress={() =>
                isFull
                  ? showToast(t('errors.codes.group_full'))
                  : navigation.navigate('AddGroupMembers', { conversationId })
              }
            />
          )}
          {members.slice(0, MAX_SHOWN_MEMBER_COUNT).map((member) => (
            <MemberRow key={member.id} member={member} isOwner={member.id === ownerId} onPress={handleMemberPress} />
          ))}
          <ActionRow
            icon="person-search"
            iconSize={MEMBER_AVATAR_SIZE}
            label={hasMore ? t('groups.info.seeAll', { count: members.length }) : t('groups.info.searchMembers')}
            onPress={() => navigation.navigate('GroupMembers', { conversationId })}
          />
        </View>
      </Card>
      <MemberActions conversationId={conversationId} selectedMember={selectedMember} onMenuClose={clearSelection} />
    </>
  );
}
