import type { Category } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRenameCategory } from '@/hooks/contacts/useCategoryMutations';

import { CategoryNameDialog } from './CategoryNameDialog';

export function RenameCategoryDialog({ category, onClose }: { category: Category; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const renaming = useRenameCategory(category.id);
  return (
    <CategoryNameDialog
      title={t('contacts.categories.rename')}
      initialName={category.name}
      mutation={renaming}
      onSubmit={(name) => renaming.mutate(name, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
