import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Category } from '@tern/protocol';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { fetchCategories } from '@/services/api/categories';
import { CATEGORIES_QUERY_KEY } from '@/services/friends/contactQueries';

/** The user's categories in their chosen order, without the default Friends section. */
export function useCategories(): UseQueryResult<Category[]> {
  const { http } = useSession();
  return useQuery({ queryKey: CATEGORIES_QUERY_KEY, queryFn: () => fetchCategories(http) });
}

/** The returned function names the default Friends section for null. */
export function useGetCategoryName(): (categoryId: string | null) => string {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  return (categoryId) => categories.find(({ id }) => id === categoryId)?.name ?? t('contacts.friends');
}
