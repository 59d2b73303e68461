import type { Category } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryManager } from '@/components/categories/CategoryManager';
import { NewCategoryDialog } from '@/components/categories/NewCategoryDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useCategories } from '@/hooks/contacts/useCategories';
import { useContacts } from '@/hooks/contacts/useContacts';
import type { ScreenProps } from '@/navigation/routes';

export function ManageCategoriesScreen({ navigation }: ScreenProps<'ManageCategories'>): ReactNode {
  const { t } = useTranslation();
  const categoriesQuery = useCategories();
  const { data: contacts = [] } = useContacts();
  const [isCreating, setIsCreating] = useState(false);
  const categories = categoriesQuery.data;
  const createAction = {
    icon: 'add',
    label: t('contacts.categories.create'),
    onPress: () => setIsCreating(true),
  } as const;

  function chooseFirstMembers(category: Category): void {
    if (contacts.length > 0) {
      navigation.navigate('CategoryMembers', { categoryId: category.id });
    }
  }

  return (
    <Screen
      background={categories?.length ? 'grouped' : 'plain'}
      header={<Header title={t('contacts.categories.manage')} actions={<IconButton {...createAction} size={26} />} />}
    >
      {!categories && <QueryFallback query={categoriesQuery} />}
      {categories?.length === 0 && (
        <EmptyState
          icon="label"
          title={t('contacts.categories.emptyTitle')}
          description={t('contacts.categories.emptyDescription')}
          action={createAction}
        />
      )}
      {categories && categories.length > 0 && <CategoryManager savedCategories={categories} />}
      {isCreating && <NewCategoryDialog onCreate={chooseFirstMembers} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
