import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/moments/ActivityRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { loadNextPage, PagedListFooter } from '@/components/ui/PagedListFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useMomentActivity } from '@/hooks/moments/useMomentActivity';

export function MomentActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, initialReadAt } = useMomentActivity();

  function renderContent(): ReactNode {
    if (!query.data) {
      return <QueryFallback query={query} />;
    }
    if (query.data.length === 0) {
      return (
        <EmptyState
          icon="notifications"
          title={t('moments.activity.emptyTitle')}
          description={t('moments.activity.emptyDescription')}
        />
      );
    }
    return (
      <FlashList
        data={query.data}
        keyExtractor={(activity) => activity.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ActivityRow activity={item} isUnread={item.createdAt > initialReadAt} />}
        onEndReached={() => void loadNextPage(query)}
        ListFooterComponent={<PagedListFooter query={query} />}
      />
    );
  }

  return <Screen header={<Header title={t('moments.activity.title')} />}>{renderContent()}</Screen>;
}
