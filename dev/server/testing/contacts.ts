import type { Category } from '@tern/protocol';

import type { TestClient } from './TestClient';

export async function createCategory(owner: TestClient, name: string, members: TestClient[] = []): Promise<Category> {
  const category = await owner.callRoute<Category>('POST /categories', { name });
  await owner.callRoute(`PUT /categories/${category.id}/members`, { userIds: members.map((member) => member.userId) });
  return category;
}
