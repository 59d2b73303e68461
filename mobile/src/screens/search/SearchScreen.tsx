import { getSearchTerms } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RecentChats } from '@/components/search/RecentChats';
import { SearchResults } from '@/components/search/SearchResults';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchInput } from '@/hooks/search/useSearchInput';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { fieldProps, query } = useSearchInput();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Screen
      hasBottomInset={keyboardHeight === 0}
      header={
        <Header>
          <SearchField label={t('common.search')} {...fieldProps} />
        </Header>
      }
    >
      <View className="flex-1" style={{ paddingBottom: keyboardHeight }}>
        {getSearchTerms(query).length > 0 ? <SearchResults query={query} /> : <RecentChats />}
      </View>
    </Screen>
  );
}
