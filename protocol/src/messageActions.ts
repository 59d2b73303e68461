import { z } from 'zod';

import { historyQuerySchema, messageBodySchema, type Message } from './messages';
import { counterSchema, idSchema } from './primitives';
import { isWithinLength } from './text';

/** A message can be recalled or edited for this long after the server stored it. */
export const RECALL_WINDOW_MS = 120_000;

const EMOJI_START = /^(?:\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]{2}|[\d#*]\uFE0F?\u20E3)/u;

export const seqParameterSchema = historyQuerySchema.shape.beforeSeq;

export const messageReferenceSchema = z.object({ conversationId: idSchema, seq: counterSchema });
export type MessageReference = z.infer<typeof messageReferenceSchema>;

export const editRequestSchema = messageReferenceSchema.extend({ body: messageBodySchema });
export type EditRequest = z.infer<typeof editRequestSchema>;

export const reactionRequestSchema = messageReferenceSchema.extend({
  /** Null removes the caller's reaction. */
  emoji: z
    .string()
    .refine((text) => EMOJI_START.test(text) && isWithinLength(text, 1), 'must be one emoji')
    .nullable(),
});
export type ReactionRequest = z.infer<typeof reactionRequestSchema>;

/** Selects the page of messages next to a seq, which it excludes. */
export const pageCursorSchema = z.union(
  [historyQuerySchema, z.object({ afterSeq: seqParameterSchema })],
  'needs a non-negative integer in beforeSeq or afterSeq',
);
export type PageCursor = z.infer<typeof pageCursorSchema>;

type MessageState = Pick<Message, 'kind' | 'senderId' | 'createdAt' | 'recalledAt' | 'details'>;

/** Whether a user wrote or attached what the message holds, so that it can be quoted, forwarded and reacted to. */
export function hasUserContent({ kind, recalledAt }: MessageState): boolean {
  return recalledAt === undefined && kind !== 'system' && kind !== 'call';
}

export function isEditableContent(message: MessageState): boolean {
  const isText = message.kind === 'text' || message.kind === 'richtext';
  return isText && hasUserContent(message) && !message.details?.isForwarded;
}

export function isWithinRecallWindow({ createdAt }: MessageState, serverTime: number): boolean {
  return serverTime - createdAt <= RECALL_WINDOW_MS;
}

export function canRecallMessage(message: MessageState, userId: string, serverTime: number): boolean {
  return message.senderId === userId && hasUserContent(message) && isWithinRecallWindow(message, serverTime);
}

/** Returns the reactions with that of `userId` replaced by `emoji`, or removed if it is null. */
export function replaceReaction(
  { reactions = [] }: Pick<Message, 'reactions'>,
  userId: string,
  emoji: string | null,
): NonNullable<Message['reactions']> {
  const otherReactions = reactions.filter((reaction) => reaction.userId !== userId);
  return emoji === null ? otherReactions : [...otherReactions, { userId, emoji }];
}

export function findReactionEmoji({ reactions }: Pick<Message, 'reactions'>, userId: string): string | null {
  return reactions?.find((reaction) => reaction.userId === userId)?.emoji ?? null;
}

/** The result is null whether the change was stored or dropped, so that it does not reveal a block. */
export interface MessageClientEvents {
  'message:recall': { payload: MessageReference; result: null };
  'message:edit': { payload: EditRequest; result: null };
  'message:react': { payload: ReactionRequest; result: null };
}
