import type { Contact } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPickerSheet } from '@/components/categories/CategoryPickerSheet';
import { NewCategoryDialog } from '@/components/categories/NewCategoryDialog';
import { CardRow } from '@/components/ui/CardRow';
import { useShowError } from '@/hooks/app/useToast';
import { useGetCategoryName } from '@/hooks/contacts/useCategories';
import { useUpdateContact } from '@/hooks/contacts/useContactMutations';

export function ContactCategoryRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const showError = useShowError();
  const getCategoryName = useGetCategoryName();
  const update = useUpdateContact(contact.user.id);
  const [isPicking, setIsPicking] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const displayedContact = update.isPending ? { ...contact, ...update.variables } : contact;

  function selectCategory(categoryId: string | null): void {
    setIsPicking(false);
    update.mutate({ categoryId }, { onError: showError });
  }

  function startCreating(): void {
    setIsPicking(false);
    setIsCreating(true);
  }

  return (
    <>
      <CardRow
        icon="label"
        tileColor="tile-amber"
        label={t('contacts.categories.category')}
        value={getCategoryName(displayedContact.categoryId)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CategoryPickerSheet
          selectedId={displayedContact.categoryId}
          onSelect={selectCategory}
          onRequestCreate={startCreating}
          onClose={() => setIsPicking(false)}
        />
      )}
      {isCreating && (
        <NewCategoryDialog onCreate={(category) => selectCategory(category.id)} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
