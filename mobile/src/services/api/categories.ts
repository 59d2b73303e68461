import { categorySchema, type Category } from '@tern/protocol';

import type { HttpClient } from './createHttpClient';

export async function fetchCategories(http: HttpClient): Promise<Category[]> {
  const response = await http.get('/categories');
  return categorySchema.array().parse(response.data);
}

export async function createCategory(http: HttpClient, name: string): Promise<Category> {
  const response = await http.post('/categories', { name });
  return categorySchema.parse(response.data);
}

export async function renameCategory(http: HttpClient, categoryId: string, name: string): Promise<void> {
  await http.patch(`/categories/${categoryId}`, { name });
}

export async function deleteCategory(http: HttpClient, categoryId: string): Promise<void> {
  await http.delete(`/categories/${categoryId}`);
}

export async function reorderCategories(http: HttpClient, categoryIds: string[]): Promise<void> {
  await http.put('/categories/order', { categoryIds });
}

export async function setCategoryMembers(http: HttpClient, categoryId: string, userIds: string[]): Promise<void> {
  await http.put(`/categories/${categoryId}/members`, { userIds });
}
