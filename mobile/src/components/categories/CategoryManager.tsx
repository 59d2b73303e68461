import type { Category } from '@tern/protocol';
import { compact } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/Menu';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { useReorderCategories } from '@/hooks/contacts/useCategoryMutations';
import { moveItem } from '@/utils/moveItem';

import { CategoryList } from './CategoryList';
import { DeleteCategoryDialog } from './DeleteCategoryDialog';
import { RenameCategoryDialog } from './RenameCategoryDialog';

/** The category list, with the menu and dialogs of its rows. */
export function CategoryManager({ savedCategories }: { savedCategories: Category[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reordering = useReorderCategories();
  const [selectedId, setSelectedId] = useState<string>();
  const [categoryToRename, setCategoryToRename] = useState<Category>();
  const [categoryToDelete, setCategoryToDelete] = useState<Category>();
  const categories = reordering.isPending ? reordering.variables : savedCategories;
  const selectedIndex = categories.findIndex((category) => category.id === selectedId);
  const selectedCategory = categories[selectedIndex];

  function moveCategory(fromIndex: number, toIndex: number): void {
    reordering.mutate(moveItem(categories, fromIndex, toIndex));
  }

  // The move items are the accessible alternative to dragging.
  function getMenuItems(category: Category, index: number): MenuItem[] {
    return compact<MenuItem | false>([
      {
        icon: 'group',
        label: t('contacts.categories.chooseContacts'),
        onPress: () => navigation.navigate('CategoryMembers', { categoryId: category.id }),
      },
      { icon: 'edit', label: t('contacts.categories.rename'), onPress: () => setCategoryToRename(category) },
      index > 0 && {
        icon: 'arrow-upward',
        label: t('contacts.categories.moveUp'),
        onPress: () => moveCategory(index, index - 1),
      },
      index < categories.length - 1 && {
        icon: 'arrow-downward',
        label: t('contacts.categories.moveDown'),
        onPress: () => moveCategory(index, index + 1),
      },
      {
        icon: 'delete-outline',
        label: t('contacts.categories.delete'),
        isDestructive: true,
        onPress: () => setCategoryToDelete(category),
      },
    ]);
  }

  return (
    <>
      <CategoryList categories={categories} onSelect={setSelectedId} onMove={moveCategory} />
      {selectedCategory && (
        <MenuSheet
          title={selectedCategory.name}
          items={getMenuItems(selectedCategory, selectedIndex)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
      {categoryToRename && (
        <RenameCategoryDialog category={categoryToRename} onClose={() => setCategoryToRename(undefined)} />
      )}
      {categoryToDelete && (
        <DeleteCategoryDialog category={categoryToDelete} onClose={() => setCategoryToDelete(undefined)} />
      )}
    </>
  );
}
