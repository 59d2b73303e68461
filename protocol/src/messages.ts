import { z } from 'zod';

import { attachmentContentSchema, attachmentDetailsSchema } from './attachmentContent';
import { callRecordSchema } from './calls';
import { groupNoticeSchema } from './groups';
import { MESSAGE_MAX_LENGTH } from './limits';
import { contentDetailsSchema } from './messageContent';
import { counterSchema, idSchema, timestampSchema } from './primitives';
import { createTextSchema } from './text';

export const MESSAGE_KINDS = ['text', 'richtext', 'photo', 'voice', 'file', 'call', 'system'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const messageBodySchema = createTextSchema(MESSAGE_MAX_LENGTH).min(1);

/** Content other than the body. A recall removes it together with the body. */
export const messageDetailsSchema = z
  .object({
    ...contentDetailsSchema.shape,
    ...attachmentDetailsSchema.shape,
    notice: groupNoticeSchema,
    call: callRecordSchema,
  })
  .partial();
export type MessageDetails = z.infer<typeof messageDetailsSchema>;

export const reactionSchema = z.object({ userId: z.string(), emoji: z.string() });
export type Reaction = z.infer<typeof reactionSchema>;

/** Identical for every member, so that one serialisation serves all recipients. */
export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  seq: counterSchema,
  changeVersion: counterSchema,
  senderId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  body: z.string().optional(),
  createdAt: timestampSchema,
  details: messageDetailsSchema.optional(),
  reactions: z.array(reactionSchema).optional(),
  editedAt: timestampSchema.optional(),
  recalledAt: timestampSchema.optional(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['text', 'richtext']), body: messageBodySchema, details: contentDetailsSchema.optional() }),
  attachmentContentSchema,
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

export const sendRequestSchema = z.object({ id: idSchema, conversationId: idSchema, content: messageContentSchema });
export type SendRequest = z.infer<typeof sendRequestSchema>;

export interface SendAck {
  id: string;
  /** Null when the message is stored but its sender can no longer see it. */
  message: Message | null;
}

export const historyQuerySchema = z.object({ beforeSeq: z.coerce.number().pipe(counterSchema) });

export const historyPageSchema = z.object({ messages: z.array(messageSchema), hasOlderMessages: z.boolean() });
export type HistoryPage = z.infer<typeof historyPageSchema>;
