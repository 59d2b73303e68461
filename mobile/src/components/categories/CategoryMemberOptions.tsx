import { FlashList } from '@shopify/flash-list';
import type { Contact } from '@tern/protocol';
import { xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { NoResults } from '@/components/ui/NoResults';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { useGetCategoryName } from '@/hooks/contacts/useCategories';
import { useGetUserName } from '@/hooks/contacts/useGetUserName';
import { matchesQuery } from '@/utils/text';

interface CategoryMemberOptionsProps {
  contacts: Contact[];
  selectedUserIds: string[];
  onChange: (userIds: string[]) => void;
}

/** Each row names the contact's present category, which selecting them replaces. */
export function CategoryMemberOptions({ contacts, selectedUserIds, onChange }: CategoryMemberOptionsProps): ReactNode {
  const { t } = useTranslation();
  const getUserName = useGetUserName();
  const getCategoryName = useGetCategoryName();
  const [query, setQuery] = useState('');
  const matches = contacts.filter(({ user, nickname }) => matchesQuery(`${nickname ?? ''} ${user.displayName}`, query));

  function renderOption({ user, categoryId }: Contact): ReactElement {
    const isSelected = selectedUserIds.includes(user.id);
    return (
      <OptionRow
        type="checkbox"
        isSelected={isSelected}
        leading={<Avatar user={user} size={44} />}
        title={getUserName(user)}
        subtitle={getCategoryName(categoryId)}

        onPress={() => onChange(xor(selectedUserIds, [user.id]))}
      />
    );
  }

  return (
    <>
      <View className="px-4 py-1.5">
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(contact) => contact.user.id}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<NoResults query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}
