import { z } from 'zod';

import { counterSchema } from './primitives';

/** The details that a sender may give to content of any kind. */
export const contentDetailsSchema = z.object({ replyToSeq: counterSchema, isForwarded: z.boolean() }).partial();
export type ContentDetails = z.infer<typeof contentDetailsSchema>;
