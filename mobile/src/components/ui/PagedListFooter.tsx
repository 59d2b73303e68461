import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Spinner } from './Spinner';
import { TextButton } from './TextButton';

/** For a list's `onEndReached`. A running refetch is finished first, since a page appended meanwhile would cancel it. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  if (query.hasNextPage) {
    await query.fetchNextPage({ cancelRefetch: false });
  }
}

/** Ends a paged list with a spinner while more follows, or with Retry after a failure. */
export function PagedListFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View className="min-h-14 items-center justify-center">
      {query.isError && !query.isFetching ? (
        <TextButton label={t('common.loadMoreFailed')} variant="subtitle" onPress={() => void loadNextPage(query)} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
