import type { Category } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCategory } from '@/hooks/contacts/useCategoryMutations';

import { CategoryNameDialog } from './CategoryNameDialog';

interface NewCategoryDialogProps {
  onCreate: (category: Category) => void;
  /** Called on cancel, and before `onCreate`. */
  onClose: () => void;
}

export function NewCategoryDialog({ onCreate, onClose }: NewCategoryDialogProps): ReactNode {
  const { t } = useTranslation();
  const creation = useCreateCategory();

  function handleSuccess(category: Category): void {
    onClose();
    onCreate(category);
  }
  return (
    <CategoryNameDialog
      title={t('contacts.categories.create')}
      confirmLabel={t('contacts.categories.createConfirm')}
      mutation={creation}
      onSubmit={(name) => creation.mutate(name, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
