import type { Category } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDeleteCategory } from '@/hooks/contacts/useCategoryMutations';

export function DeleteCategoryDialog({ category, onClose }: { category: Category; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { mutate: deleteCategory } = useDeleteCategory(category.id);
  return (
    <ConfirmDialog
      title={t('contacts.categories.deleteTitle', { name: category.name })}
      description={t('contacts.categories.deleteDescription')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteCategory}
      onClose={onClose}
    />
  );
}
