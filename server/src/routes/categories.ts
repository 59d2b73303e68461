import { categoryInputSchema, categoryMembersSchema, categoryOrderSchema, idSchema } from '@tern/protocol';
import { Router } from 'express';

import { createCategory } from '../services/categories/createCategory';
import { deleteCategory } from '../services/categories/deleteCategory';
import { listCategories } from '../services/categories/listCategories';
import { renameCategory } from '../services/categories/renameCategory';
import { reorderCategories } from '../services/categories/reorderCategories';
import { setCategoryMembers } from '../services/categories/setCategoryMembers';
import type { ServiceContext } from '../services/context';

export function createCategoriesRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/categories', async (request, response) => {
    response.json(await listCategories(context.database, request.caller.userId));
  });

  router.post('/categories', async (request, response) => {
    const category = await createCategory(context, request.caller.userId, categoryInputSchema.parse(request.body));
    response.status(201).json(category);
  });

  router.put('/categories/order', async (request, response) => {
    await reorderCategories(context, request.caller.userId, categoryOrderSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.patch('/categories/:categoryId', async (request, response) => {
    const categoryId = idSchema.parse(request.params.categoryId);
    const { name } = categoryInputSchema.parse(request.body);
    await renameCategory(context, request.caller.userId, { categoryId, name });
    response.sendStatus(204);
  });

  router.delete('/categories/:categoryId', async (request, response) => {
    await deleteCategory(context, request.caller.userId, idSchema.parse(request.params.categoryId));
    response.sendStatus(204);
  });

  router.put('/categories/:categoryId/members', async (request, response) => {
    const categoryId = idSchema.parse(request.params.categoryId);
    const { userIds } = categoryMembersSchema.parse(request.body);
    await setCategoryMembers(context, request.caller.userId, { categoryId, userIds });
    response.sendStatus(204);
  });

  return router;
}
