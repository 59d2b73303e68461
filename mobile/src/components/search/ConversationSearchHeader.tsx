import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useBackButton } from '@/hooks/app/useBackButton';
import { describeError } from '@/hooks/app/useErrorText';
import { useHitStepper } from '@/hooks/search/useHitStepper';
import { useSearchInput } from '@/hooks/search/useSearchInput';

import { CacheOnlyNotice } from './CacheOnlyNotice';

/** Replaces the conversation's header while it is being searched. */
export function ConversationSearchHeader({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fieldProps, query } = useSearchInput();
  const { search, hitIndex, selectHit } = useHitStepper(conversationId, query);
  const hitCount = search.hits.length;

  function closeSearch(): void {
    navigation.setParams({ isSearching: false });
  }

  function stepToHit(index: number): void {
    Keyboard.dismiss();
    selectHit(index);
  }

  function describeStatus(): string {
    if (search.isLoading) {
      return t('search.searching');
    }
    if (hitCount === 0) {
      return search.error ? describeError(t, search.error) : t('common.noResults');
    }
    return t(search.hasMoreHits ? 'search.positionOfMore' : 'search.position', {
      position: hitIndex + 1,
      total: hitCount,
    });
  }

  useBackButton(closeSearch, useIsFocused());

  return (
    <View className="z-10">
      <Header hasBackButton={false}>
        <View className="-ms-2.5 flex-row items-center gap-1.5">
          <IconButton icon="arrow-back" label={t('search.close')} onPress={closeSearch} />
          <View className="flex-1">
            <SearchField label={t('chats.options.search')} {...fieldProps} />
          </View>
        </View>
      </Header>
      {search.isFromCache && <CacheOnlyNotice />}
      {query !== '' && (
        <View className="border-b border-border bg-surface">
          <View className="w-full max-w-content flex-row items-center self-center pe-1.5 ps-4">
            <Text
              role="status"
              aria-live="polite"
              variant="preview"
              weight="medium"
              color="text-secondary"
              className="flex-1"
            >
              {describeStatus()}
            </Text>
            <IconButton
              icon="keyboard-arrow-up"
              size={28}
              color="link"
              label={t('search.olderHit')}
              isDisabled={hitIndex >= hitCount - 1}
              onPress={() => stepToHit(hitIndex + 1)}
            />
            <IconButton
              icon="keyboard-arrow-down"
              size={28}
              color="link"
              label={t('search.newerHit')}
              isDisabled={hitIndex <= 0}
              onPress={() => stepToHit(hitIndex - 1)}
            />
          </View>
        </View>
      )}
    </View>
  );
}
