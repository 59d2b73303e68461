import { FlashList } from '@shopify/flash-list';
import type { SharedMediaType } from '@tern/protocol';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { loadNextPage, PagedListFooter } from '@/components/ui/PagedListFooter';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useServerNow } from '@/hooks/app/useTime';
import { buildSharedMediaRows } from '@/hooks/photos/buildSharedMediaRows';
import { useSharedMedia } from '@/hooks/photos/useSharedMedia';

import { GridCell } from './GridCell';
import { GridSkeleton } from './GridSkeleton';
import { SharedMediaItem } from './SharedMediaItem';

const PHOTO_COLUMN_COUNT = 3;
const ICON_BY_TYPE = { photos: 'photo-library', files: 'description', links: 'link' } as const;

export function SharedMediaList({
  conversationId,
  type,
}: {
  conversationId: string;
  type: SharedMediaType;
}): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow();
  const query = useSharedMedia({ conversationId, type });
  const rows = useMemo(() => query.data && buildSharedMediaRows(query.data, type), [query.data, type]);
  const columnCount = type === 'photos' ? PHOTO_COLUMN_COUNT : 1;

  if (!rows) {
    const skeleton = type === 'photos' ? <GridSkeleton columnCount={columnCount} /> : undefined;
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={ICON_BY_TYPE[type]}
        title={t(`photos.shared.empty.${type}.title`)}
        description={t(`photos.shared.empty.${type}.description`)}
      />
    );
  }
  return (
    <FlashList
      data={rows}
      extraData={now}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      numColumns={columnCount}
      CellRendererComponent={GridCell}
      overrideItemLayout={(layout, row) => {
        layout.span = row.type === 'month' ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <SharedMediaItem row={item} now={now} />}
      onEndReached={() => void loadNextPage(query)}
      ListFooterComponent={<PagedListFooter query={query} />}
    />
  );
}
