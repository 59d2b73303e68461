import { FlashList } from '@shopify/flash-list';
import { difference, union, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { NoResults } from '@/components/ui/NoResults';
import { OptionRow } from '@/components/ui/OptionRow';
import { PickerFooter } from '@/components/ui/PickerFooter';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useRouteGroups, useUnroutedGroups } from '@/hooks/groups/useAssistant';
import type { ScreenProps } from '@/navigation/routes';
import { matchesQuery } from '@/utils/text';

export function AddAssistantGroupsScreen({ navigation }: ScreenProps<'AddAssistantGroups'>): ReactNode {
  const { t } = useTranslation();
  const getConversationTitle = useGetConversationTitle();
  const candidates = useUnroutedGroups();
  const routing = useRouteGroups();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  if (candidates.length === 0 && (routing.isIdle || routing.isError)) {
    return (
      <Screen header={<Header title={t('groups.assistant.addGroups')} />}>
        <EmptyState
          icon="inbox"
          title={t('groups.assistant.noCandidatesTitle')}
          description={t('groups.assistant.noCandidatesDescription')}
        />
      </Screen>
    );
  }

  const matches = candidates.filter((conversation) => matchesQuery(getConversationTitle(conversation), query));
  const matchIds = matches.map((conversation) => conversation.id);
  const isAllSelected = matchIds.every((id) => selectedIds.includes(id));
  const selectAllButton = matches.length > 0 && (
    <TextButton
      label={isAllSelected ? t('groups.assistant.selectNone') : t('groups.assistant.selectAll')}
      onPress={() => setSelectedIds(isAllSelected ? difference(selectedIds, matchIds) : union(selectedIds, matchIds))}
      className="px-2.5"
    />
  );
  const subtitle = t('groups.selectedCount', { count: selectedIds.length });

  return (
    <Screen
      hasBottomInset={false}
      header={<Header title={t('groups.assistant.addGroups')} subtitle={subtitle} actions={selectAllButton} />}
    >
      <View className="px-4 py-2">
        <SearchField label={t('groups.assistant.searchGroups')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => (
          <OptionRow
            type="checkbox"
            isSelected={selectedIds.includes(item.id)}
            leading={<ConversationAvatar conversation={item} />}
            title={getConversationTitle(item)}
            subtitle={t('groups.memberCount', { count: item.group?.memberCount ?? 0 })}

            onPress={() => setSelectedIds(xor(selectedIds, [item.id]))}
          />
        )}
        ListEmptyComponent={query === '' ? null : <NoResults query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <PickerFooter>
        <Button
          label={t('groups.assistant.moveIn')}
          isDisabled={selectedIds.length === 0}
          isBusy={routing.isPending}
          onPress={() => routing.mutate(selectedIds, { onSuccess: () => navigation.goBack() })}
          className="flex-1"
        />
      </PickerFooter>
    </Screen>
  );
}
