import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberActions } from '@/components/groups/MemberActions';
import { MemberRow } from '@/components/groups/MemberRow';
import { Header } from '@/components/ui/Header';
import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useMemberList } from '@/hooks/groups/useMemberList';
import { useNameFilter } from '@/hooks/groups/useNameFilter';
import type { ScreenProps } from '@/navigation/routes';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const { query, members, ownerId, handleMemberPress, selectedMember, clearSelection } = useMemberList(conversationId);
  const [searchText, setSearchText] = useState('');
  const matchesName = useNameFilter(searchText);
  const subtitle = members && t('groups.memberCount', { count: members.length });

  return (
    <Screen header={<Header title={t('groups.info.members')} subtitle={subtitle} />}>
      <View className="px-4 py-2">
        <SearchField label={t('groups.info.searchMembers')} value={searchText} onChangeText={setSearchText} />
      </View>
      {members ? (
        <FlashList
          data={members.filter(matchesName)}
          keyExtractor={(member) => member.id}
          renderItem={({ item }) => (
            <MemberRow member={item} isOwner={item.id === ownerId} onPress={handleMemberPress} />
          )}
          ListEmptyComponent={searchText === '' ? null : <NoResults query={searchText} />}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      ) : (
        <QueryFallback query={query} />
      )}
      <MemberActions conversationId={conversationId} selectedMember={selectedMember} onMenuClose={clearSelection} />
    </Screen>
  );
}
