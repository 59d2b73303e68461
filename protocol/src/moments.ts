import { z } from 'zod';

import { attachmentSchema } from './attachments';
import { counterSchema, idSchema, requestTimestampSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';
import { languageTagSchema, userProfileSchema } from './users';

export const MOMENT_TEXT_MAX_LENGTH = 2000;
export const MOMENT_MAX_PHOTO_COUNT = 9;
export const MOMENT_COMMENT_MAX_LENGTH = 500;
export const MOMENT_PAGE_SIZE = 20;
/** A moment in a list carries only its first likers and its latest comments. */
export const MOMENT_LIST_LIKER_COUNT = 8;
export const MOMENT_LIST_COMMENT_COUNT = 4;

export const MOMENT_VISIBILITIES = ['friends', 'categories', 'self'] as const;
export type MomentVisibility = (typeof MOMENT_VISIBILITIES)[number];

const momentAudienceSchema = z.object({
  visibility: z.enum(MOMENT_VISIBILITIES),
  categoryIds: z.array(idSchema).default([]),
});
export type MomentAudience = z.infer<typeof momentAudienceSchema>;

/** The device chooses `id`, so that a retry cannot post twice. */
export const newMomentSchema = momentAudienceSchema
  .extend({
    id: idSchema,
    text: createTextSchema(MOMENT_TEXT_MAX_LENGTH).default(''),
    photoIds: z.array(idSchema).max(MOMENT_MAX_PHOTO_COUNT).default([]),
  })
  .refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, 'text or photoIds is required')
  .refine(({ photoIds }) => new Set(photoIds).size === photoIds.length, 'photoIds must be distinct')
  .refine(
    ({ visibility, categoryIds }) => (visibility === 'categories' ? categoryIds.length > 0 : categoryIds.length === 0),
    'categoryIds is required for the visibility "categories", and must be empty otherwise',
  );
export type NewMoment = z.infer<typeof newMomentSchema>;

export const newMomentCommentSchema = z.object({
  id: idSchema,
  text: createTextSchema(MOMENT_COMMENT_MAX_LENGTH).min(1),
  replyToCommentId: idSchema.optional(),
});
export type NewMomentComment = z.infer<typeof newMomentCommentSchema>;

const momentCommentSchema = z.object({
  id: z.string(),
  author: userProfileSchema,
  /** Also null when the viewer may not see the comments of the user who was answered. */
  replyToUser: userProfileSchema.nullable(),
  text: z.string(),
  createdAt: timestampSchema,
});
export type MomentComment = z.infer<typeof momentCommentSchema>;

/** A post as one viewer sees it. Likes, comments and their counts include only what that viewer may see. */
export const momentSchema = z.object({
  id: z.string(),
  author: userProfileSchema,
  text: z.string(),
  photos: z.array(attachmentSchema),
  /** Null for everyone but the author. */
  audience: momentAudienceSchema.nullable(),
  createdAt: timestampSchema,
  isLiked: z.boolean(),
  likeCount: counterSchema,
  likers: z.array(userProfileSchema),
  commentCount: counterSchema,
  comments: z.array(momentCommentSchema),
});
export type Moment = z.infer<typeof momentSchema>;

export const momentPageSchema = z.object({ moments: z.array(momentSchema), nextCursor: z.string().nullable() });
export type MomentPage = z.infer<typeof momentPageSchema>;

const momentActivitySchema = z.object({
  id: z.string(),
  type: z.enum(['like', 'comment', 'reply']),
  actor: userProfileSchema,
  commentText: z.string().nullable(),
  moment: z.object({ id: z.string(), text: z.string(), photo: attachmentSchema.nullable() }),
  createdAt: timestampSchema,
});
export type MomentActivity = z.infer<typeof momentActivitySchema>;

export const momentActivityPageSchema = z.object({
  activities: z.array(momentActivitySchema),
  nextCursor: z.string().nullable(),
});
export type MomentActivityPage = z.infer<typeof momentActivityPageSchema>;

/** A cursor is `<createdAt>_<id>` of the last row of the previous page. */
const momentCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.coerce.number<string>().pipe(requestTimestampSchema), idSchema]))
  .transform(([createdAt, id]) => ({ createdAt, id }));
export type MomentCursor = z.infer<typeof momentCursorSchema>;

export const momentPageQuerySchema = z.object({ cursor: momentCursorSchema.optional() });

/** The creation times of the newest post and the newest activity that the user has seen. */
export const momentReadPositionSchema = z.object({
  feedReadAt: requestTimestampSchema.default(0),
  activityReadAt: requestTimestampSchema.default(0),
});
export type MomentReadPosition = z.infer<typeof momentReadPositionSchema>;

export const momentStatusSchema = momentReadPositionSchema.extend({
  /** The creation time of the newest post of a friend after `feedReadAt`, or null if there is none. */
  newestUnreadAt: timestampSchema.nullable(),
  unreadActivityCount: counterSchema,
});
export type MomentStatus = z.infer<typeof momentStatusSchema>;

/** Without `commentId`, the post's own text is translated. */
export const momentTranslationRequestSchema = z.object({ commentId: idSchema.optional(), target: languageTagSchema });
export type MomentTranslationRequest = z.infer<typeof momentTranslationRequestSchema>;

export interface MomentServerEvents {
  'moment:posted': (post: { authorId: string }) => void;
  'moment:deleted': (reference: { momentId: string }) => void;
  /** A like or comment that the recipient may see was added or removed. */
  'moment:changed': (reference: { momentId: string }) => void;
  'moment-activity:changed': () => void;
  /** One of the recipient's devices moved a read position. */
  'moments:read': () => void;
}
