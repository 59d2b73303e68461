import { z } from 'zod';

import { counterSchema, idSchema } from './primitives';
import { createNameSchema } from './text';
import { userProfileSchema } from './users';

export const GROUP_MAX_MEMBER_COUNT = 500;
export const GROUP_MIN_INVITEE_COUNT = 2;
export const GROUP_NAME_MAX_LENGTH = 30;
export const ASSISTANT_MAX_BATCH_SIZE = 5000;

/** A group with an empty name is shown under its members' names. */
export const groupNameSchema = createNameSchema(GROUP_NAME_MAX_LENGTH);

const inviteeIdsSchema = z
  .array(idSchema)
  .overwrite((userIds) => Array.from(new Set(userIds)))
  .max(GROUP_MAX_MEMBER_COUNT - 1);

export const newGroupSchema = z.object({
  /** Chosen by the device, so that a repeated request creates no second group. */
  conversationId: idSchema,
  name: groupNameSchema.default(''),
  userIds: inviteeIdsSchema.min(GROUP_MIN_INVITEE_COUNT),
});
export type NewGroup = z.infer<typeof newGroupSchema>;

export const newMembersSchema = z.object({ userIds: inviteeIdsSchema.min(1) });
export const groupNameUpdateSchema = z.object({ name: groupNameSchema });
export const groupOwnerUpdateSchema = z.object({ userId: idSchema });
export const assistantGroupsSchema = z.object({
  conversationIds: z.array(idSchema).min(1).max(ASSISTANT_MAX_BATCH_SIZE),
});

/** The content of a `system` message. The message's sender is the member who acted. */
export const groupNoticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['created', 'left', 'dissolved']) }),
  z.object({ type: z.enum(['added', 'removed', 'ownerChanged']), userIds: z.array(z.string()) }),
  z.object({ type: z.literal('renamed'), name: z.string() }),
]);
export type GroupNotice = z.infer<typeof groupNoticeSchema>;

/** A group as one user sees it. For an ex-member it reveals nothing that happened after their leaving. */
export const groupSummarySchema = z.object({
  name: z.string(),
  status: z.enum(['active', 'left', 'dissolved']),
  /** Null unless `status` is `active`. */
  ownerId: z.string().nullable(),
  memberCount: counterSchema,
  /** Up to four of the longest-standing members, for the avatar and the default title. */
  previewMembers: z.array(userProfileSchema),
  /** The unread messages that mention the user, in ascending order. */
  unreadMentionSeqs: z.array(counterSchema),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;
