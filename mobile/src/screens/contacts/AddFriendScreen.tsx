import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { UserSearchResults } from '@/components/contacts/UserSearchResults';
import { BarBackground } from '@/components/ui/BarBackground';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { InlineError } from '@/components/ui/InlineError';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useUserSearch } from '@/hooks/contacts/useUserSearch';

export function AddFriendScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useUserSearch();
  const errorText = useErrorText(search.error);

  function changeText(changedText: string): void {
    setText(changedText);
    search.reset();
  }

  function submitSearch(): void {
    Keyboard.dismiss();
    search.mutate(text);
  }

  return (
    <Screen
      background={search.data?.length === 0 ? 'plain' : 'grouped'}
      header={<Header title={t('contacts.addFriend')} />}
    >
      <View className="px-4 py-2">
        <BarBackground className="border-b bg-header-background" />
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField
              label={t('contacts.search.label')}
              value={text}
              onChangeText={changeText}
              onSubmitEditing={submitSearch}
              keyboardType="email-address"
              autoFocus
            />
          </View>
          <Button
            label={t('common.search')}
            isSmall
            isDisabled={text.trim() === ''}
            isBusy={search.isPending}
            onPress={submitSearch}
          />
        </View>
        <InlineError text={search.data === null ? t('contacts.search.invalid') : errorText} />
      </View>
      <UserSearchResults users={search.data} />
    </Screen>
  );
}
