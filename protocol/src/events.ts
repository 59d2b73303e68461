import { z } from 'zod';

import type { ConversationReference, ReadPosition } from './conversations';
import type { ErrorBody } from './errors';
import type { Message, SendAck, SendRequest } from './messages';
import type { Presence } from './users';

export const socketAuthSchema = z.object({ token: z.string() });

export const presenceUpdateSchema = z.object({ isOnline: z.boolean() });
export type PresenceUpdate = z.infer<typeof presenceUpdateSchema>;

/** For each event that a device sends: its payload, and the result in its acknowledgement. */
export interface ClientEvents {
  'message:send': { payload: SendRequest; result: SendAck };
  'conversation:read': { payload: ReadPosition; result: null };
  'conversation:typing': { payload: ConversationReference; result: null };
  'presence:update': { payload: PresenceUpdate; result: null };
}
export type ClientEventName = keyof ClientEvents;

export type Acknowledgement<Result> = { data: Result } | { error: ErrorBody };

/** For each event that the server sends: its listener. */
export interface ServerEvents {
  /** New or changed messages of one conversation, in `changeVersion` order. */
  'messages:changed': (messages: Message[]) => void;
  /** The recipient's membership, read position or view of the conversation changed; a catch-up has the details. */
  'conversation:changed': (reference: ConversationReference) => void;
  'conversation:peer-read': (position: ReadPosition) => void;
  'conversation:typing': (typing: { conversationId: string; userId: string }) => void;
  'presence:changed': (presence: Presence) => void;
  'contacts:changed': () => void;
  'friend-requests:changed': () => void;
  'account:changed': () => void;
}
export type ServerEventName = keyof ServerEvents;
