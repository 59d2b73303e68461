import { z } from 'zod';

import { groupSummarySchema } from './groups';
import { messageSchema } from './messages';
import { counterSchema, idSchema, timestampSchema } from './primitives';
import { userProfileSchema } from './users';

export const CONVERSATION_TYPES = ['direct', 'group', 'self'] as const;

export const MEMBERSHIP_MODES = ['notify', 'assistant', 'mute'] as const;
export type MembershipMode = (typeof MEMBERSHIP_MODES)[number];

/** A conversation as one member sees it. */
export const conversationSchema = z.object({
  id: z.string(),
  type: z.enum(CONVERSATION_TYPES),
  createdAt: timestampSchema,
  /** The other member of a direct conversation. */
  peer: userProfileSchema.nullable(),
  group: groupSummarySchema.nullable(),
  canSend: z.boolean(),
  lastSeq: counterSchema,
  changeVersion: counterSchema,
  historyVersion: counterSchema,
  lastReadSeq: counterSchema,
  /** The highest seq that another member has read, or null if that is not shared. */
  peerReadSeq: counterSchema.nullable(),
  unreadCount: counterSchema,
  lastMessage: messageSchema.nullable(),
  mode: z.enum(MEMBERSHIP_MODES),
  /** A hidden conversation appears in Chats only while it has a message. */
  isHidden: z.boolean(),
  isPinned: z.boolean(),
  isMarkedUnread: z.boolean(),
  autoTranslates: z.boolean(),
  /** Keeps a cleared conversation at its position in the chat list. */
  lastClearedMessageAt: timestampSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationReferenceSchema = z.object({ conversationId: idSchema });
export type ConversationReference = z.infer<typeof conversationReferenceSchema>;

export const readPositionSchema = z.object({ conversationId: idSchema, seq: counterSchema });
export type ReadPosition = z.infer<typeof readPositionSchema>;

export const syncVersionsSchema = z.object({ changeVersion: counterSchema, historyVersion: counterSchema });
export type SyncVersions = z.infer<typeof syncVersionsSchema>;

export const catchUpRequestSchema = z.object({
  /** Null on a device that has cached nothing of the conversation. */
  versions: syncVersionsSchema.nullable(),
  /** Messages to delete for the caller before the snapshot is taken. */
  deletedSeqs: z.array(counterSchema).min(1).max(100).optional(),
});
export type CatchUpRequest = z.infer<typeof catchUpRequestSchema>;

const catchUpSnapshotSchema = z.object({ conversation: conversationSchema, messages: z.array(messageSchema) });

/** `changes` is merged into the device's cache; `reset` replaces it. */
export const catchUpResponseSchema = z.discriminatedUnion('type', [
  catchUpSnapshotSchema.extend({ type: z.literal('changes') }),
  catchUpSnapshotSchema.extend({ type: z.literal('reset'), hasOlderMessages: z.boolean() }),
]);
export type CatchUpResponse = z.infer<typeof catchUpResponseSchema>;

export const conversationListSchema = z.object({
  conversations: z.array(conversationSchema),
  serverTime: timestampSchema,
});
export type ConversationList = z.infer<typeof conversationListSchema>;
