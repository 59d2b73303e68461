import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NoResults } from '@/components/ui/NoResults';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import {
  buildSearchItems,
  type ResultSection,
  type SearchItem,
  type SectionName,
} from '@/hooks/search/buildSearchItems';
import { useGlobalSearch } from '@/hooks/search/useGlobalSearch';

import { CacheOnlyNotice } from './CacheOnlyNotice';
import { ChatResultRow } from './ChatResultRow';
import { ContactResultRow } from './ContactResultRow';
import { FileHitRow } from './FileHitRow';
import { MessageHitRow } from './MessageHitRow';

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<SearchItem>>(null);
  const { sections, isLoading, isFromCache, failedSearch } = useGlobalSearch(query);
  const [expansion, setExpansion] = useState<{ query: string; names: SectionName[] }>();
  const expandedNames = expansion?.query === query ? expansion.names : [];

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  function showMoreResults({ name, loadMoreResults }: ResultSection): void {
    setExpansion({ query, names: [...expandedNames, name] });
    loadMoreResults?.();
  }

  function renderItem({ item }: ListRenderItemInfo<SearchItem>): ReactElement {
    switch (item.type) {
      case 'heading':
        return <SectionTitle title={t(`search.sections.${item.section.name}`)} />;
      case 'contact':
        return <ContactResultRow contact={item.contact} query={query} />;
      case 'chat':
        return <ChatResultRow conversation={item.conversation} query={query} />;
      case 'message':
        return <MessageHitRow hit={item.hit} query={query} />;
      case 'file':
        return <FileHitRow message={item.hit.message} query={query} />;
      case 'more':
        return (
          <TextButton
            label={t(`search.showMore.${item.section.name}`)}
            onPress={() => showMoreResults(item.section)}
            className="items-start ps-[76px]"
          />
        );
    }
  }

  if (failedSearch) {
    return <QueryFallback query={failedSearch} />;
  }
  if (isLoading && sections.length === 0) {
    return <Skeleton />;
  }
  return (
    <>
      {isFromCache && <CacheOnlyNotice />}
      {sections.length === 0 ? (
        <NoResults query={query} />
      ) : (
        <FlashList
          ref={listRef}
          data={buildSearchItems(sections, expandedNames)}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          onEndReached={sections.at(-1)?.loadMoreResults}
          ListFooterComponent={
            <View className="h-14 justify-center">{isLoading && <Spinner aria-label={t('search.searching')} />}</View>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </>
  );
});
