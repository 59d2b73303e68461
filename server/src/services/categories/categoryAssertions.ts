import { ApiError, type Category } from '@tern/protocol';

/** Another user's category answers like one that does not exist. */
export function assertCategoryExists(ownCategories: Category[], categoryId: string): void {
  if (!ownCategories.some((category) => category.id === categoryId)) {
    throw new ApiError('not_found', `categoryId ${categoryId} does not exist for the caller`);
  }
}

export function assertNameAvailable(otherCategories: Category[], name: string): void {
  if (otherCategories.some((category) => category.name.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('category_name_taken', 'name must differ from the names of the other categories, ignoring case');
  }
}
