import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Category } from '@tern/protocol';

import { useSession } from '@/context/SessionContext';
import { useShowError } from '@/hooks/app/useToast';
import {
  createCategory,
  deleteCategory,
  renameCategory,
  reorderCategories,
  setCategoryMembers,
} from '@/services/api/categories';
import { CATEGORIES_QUERY_KEY } from '@/services/friends/contactQueries';

import { useRefetchRelations } from './useRefetchRelations';

/** `mutate` takes the name. */
export function useCreateCategory(): UseMutationResult<Category, Error, string> {
  const { http } = useSession();
  return useMutation({ mutationFn: (name) => createCategory(http, name), onSuccess: useRefetchRelations() });
}

export function useRenameCategory(categoryId: string): UseMutationResult<void, Error, string> {
  const { http } = useSession();
  return useMutation({
    mutationFn: (name) => renameCategory(http, categoryId, name),
    onSuccess: useRefetchRelations(),
  });
}

export function useDeleteCategory(categoryId: string): UseMutationResult<void, Error, void> {
  const { http } = useSession();
  return useMutation({
    mutationFn: () => deleteCategory(http, categoryId),
    onError: useShowError(),
    onSuccess: useRefetchRelations(),
  });
}

/** `mutate` takes the user ids of all members. */
export function useSetCategoryMembers(categoryId: string): UseMutationResult<void, Error, string[]> {
  const { http } = useSession();
  return useMutation({
    mutationFn: (userIds) => setCategoryMembers(http, categoryId, userIds),
    onSuccess: useRefetchRelations(),
  });
}

/** `mutate` takes all categories in their new order. */
export function useReorderCategories(): UseMutationResult<void, Error, Category[]> {
  const { http, queryClient } = useSession();
  return useMutation({
    scope: { id: 'categoryOrder' },
    mutationFn: (categories) =>
      reorderCategories(
        http,
        categories.map((category) => category.id),
      ),
    onError: useShowError(),
    onSuccess: (_result, categories) => queryClient.setQueryData(CATEGORIES_QUERY_KEY, categories),
  });
}
