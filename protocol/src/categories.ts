import { z } from 'zod';

import { idSchema } from './primitives';
import { createNameSchema } from './text';

export const CATEGORY_NAME_MAX_LENGTH = 20;
export const CATEGORY_MAX_COUNT = 50;

export const categorySchema = z.object({ id: z.string(), name: z.string() });
export type Category = z.infer<typeof categorySchema>;

export const categoryInputSchema = z.object({ name: createNameSchema(CATEGORY_NAME_MAX_LENGTH).min(1) });
export type CategoryInput = z.infer<typeof categoryInputSchema>;

export const categoryOrderSchema = z.object({ categoryIds: z.array(idSchema).max(CATEGORY_MAX_COUNT) });
export type CategoryOrder = z.infer<typeof categoryOrderSchema>;

export const categoryMembersSchema = z.object({ userIds: z.array(idSchema) });
export type CategoryMembers = z.infer<typeof categoryMembersSchema>;
