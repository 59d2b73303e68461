import { z } from 'zod';

import { DISPLAY_NAME_MAX_LENGTH } from './limits';
import { timestampSchema } from './primitives';
import { createNameSchema } from './text';

export const NUMERIC_ID_MIN = 10_000_000;
export const NUMERIC_ID_MAX = 99_999_999;

export const numericIdSchema = z.int().min(NUMERIC_ID_MIN).max(NUMERIC_ID_MAX);
export const displayNameSchema = createNameSchema(DISPLAY_NAME_MAX_LENGTH).min(1);
export const languageTagSchema = z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/, 'must be a BCP 47 tag');

/** What any signed-in user may see of another. */
export const userProfileSchema = z.object({
  id: z.string(),
  numericId: z.number(),
  displayName: z.string(),
  /** Relative to the API's address; the request needs a session. */
  avatarUrl: z.string().nullable(),
  coverUrl: z.string().nullable(),
  isDeleted: z.boolean(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const presenceSchema = z.object({
  userId: z.string(),
  isOnline: z.boolean(),
  lastSeenAt: timestampSchema,
});
export type Presence = z.infer<typeof presenceSchema>;
