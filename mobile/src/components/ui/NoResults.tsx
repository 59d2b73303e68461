import { truncateGraphemes } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

const MAX_QUOTED_LENGTH = 40;

export function NoResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const description = t('common.noResultsFor', { query: truncateGraphemes(query.trim(), MAX_QUOTED_LENGTH) });
  return <EmptyState icon="search-off" title={t('common.noResults')} description={description} />;
}
