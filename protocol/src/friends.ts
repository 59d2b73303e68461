import { z } from 'zod';

import { emailSchema, phoneHashSchema } from './addresses';
import { FRIEND_REQUEST_NOTE_MAX_LENGTH } from './limits';
import { hasAnyField, idSchema, timestampSchema } from './primitives';
import { createNameSchema } from './text';
import { numericIdSchema, userProfileSchema } from './users';

export const NICKNAME_MAX_LENGTH = 30;
export const PROFILE_BATCH_MAX_SIZE = 500;
export const PHONE_HASH_BATCH_MAX_SIZE = 1000;

export const profileBatchRequestSchema = z.object({ userIds: z.array(idSchema).max(PROFILE_BATCH_MAX_SIZE) });

export const phoneMatchRequestSchema = z.object({
  phoneHashes: z.array(phoneHashSchema).max(PHONE_HASH_BATCH_MAX_SIZE),
});
export type PhoneMatchRequest = z.infer<typeof phoneMatchRequestSchema>;

export const phoneMatchSchema = z.object({ phoneHash: z.string(), user: userProfileSchema });
export type PhoneMatch = z.infer<typeof phoneMatchSchema>;

/** Several fields may be set, because eight digits can be both an ID and a national phone number. */
export const userLookupSchema = z
  .object({ numericId: numericIdSchema, email: emailSchema, phoneHash: phoneHashSchema })
  .partial()
  .refine(hasAnyField, 'one of numericId, email and phoneHash is required');
export type UserLookup = z.infer<typeof userLookupSchema>;

export const friendRequestNoteSchema = createNameSchema(FRIEND_REQUEST_NOTE_MAX_LENGTH);

export const newFriendRequestSchema = z.object({ toUserId: idSchema, note: friendRequestNoteSchema.default('') });
export type NewFriendRequest = z.infer<typeof newFriendRequestSchema>;

export const FRIEND_REQUEST_STATUSES = ['pending', 'accepted', 'declined', 'expired'] as const;
export type FriendRequestStatus = (typeof FRIEND_REQUEST_STATUSES)[number];

export const friendRequestSchema = z.object({
  id: z.string(),
  direction: z.enum(['received', 'sent']),
  /** The other party. */
  user: userProfileSchema,
  note: z.string(),
  status: z.enum(FRIEND_REQUEST_STATUSES),
  createdAt: timestampSchema,
});
export type FriendRequest = z.infer<typeof friendRequestSchema>;

export const friendRequestAnswerSchema = z.object({ status: z.enum(['accepted', 'declined']) });
export type FriendRequestAnswer = z.infer<typeof friendRequestAnswerSchema>;

/** A friend, with the nickname and category that only the signed-in user sees. */
export const contactSchema = z.object({
  user: userProfileSchema,
  nickname: z.string().nullable(),
  /** Null for the default Friends section. */
  categoryId: z.string().nullable(),
});
export type Contact = z.infer<typeof contactSchema>;

export const contactUpdateSchema = z
  .object({
    nickname: createNameSchema(NICKNAME_MAX_LENGTH)
      .nullable()
      .transform((nickname) => nickname || null),
    categoryId: idSchema.nullable(),
  })
  .partial()
  .refine(hasAnyField, 'one of nickname and categoryId is required');
export type ContactUpdate = z.infer<typeof contactUpdateSchema>;
