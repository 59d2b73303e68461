import { z } from 'zod';

import { conversationSchema } from './conversations';
import { counterSchema, hasAnyField } from './primitives';

/** One member's preferences for a conversation. They apply on all of that member's devices. */
export const conversationSettingsUpdateSchema = conversationSchema
  .pick({ mode: true, isPinned: true, isMarkedUnread: true, autoTranslates: true })
  .partial()
  .refine(hasAnyField, 'at least one field is required');
export type ConversationSettingsUpdate = z.infer<typeof conversationSettingsUpdateSchema>;

export const clearHistoryRequestSchema = z.object({
  /** The last seq that the device knew when the user confirmed. Later messages stay. */
  throughSeq: counterSchema,
  /** "Delete chat": the conversation also leaves the chat list until its next message. */
  hidesConversation: z.boolean().default(false),
});
export type ClearHistoryRequest = z.infer<typeof clearHistoryRequestSchema>;
