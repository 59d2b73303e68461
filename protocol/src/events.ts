import { z } from 'zod';

import type { CallClientEvents, CallServerEvents } from './calls';
import type { ConversationReference, ReadPosition } from './conversations';
import type { DeviceTransferProgress } from './deviceTransfers';
import type { ErrorBody } from './errors';
import type { MessageClientEvents } from './messageActions';
import type { Message, SendAck, SendRequest } from './messages';
import type { MomentServerEvents } from './moments';
import type { Presence, UserProfile } from './users';

export const socketAuthSchema = z.object({ token: z.string() });

export const presenceUpdateSchema = z.object({ isOnline: z.boolean() });
export type PresenceUpdate = z.infer<typeof presenceUpdateSchema>;

/** For each event that a device sends: its payload, and the result in its acknowledgement. */
export interface ClientEvents extends MessageClientEvents, CallClientEvents {
  'message:send': { payload: SendRequest; result: SendAck };
  'conversation:read': { payload: ReadPosition; result: null };
  'conversation:typing': { payload: ConversationReference; result: null };
  'device-transfer:progress': { payload: DeviceTransferProgress; result: null };
  'presence:update': { payload: PresenceUpdate; result: null };
}
export type ClientEventName = keyof ClientEvents;

export type Acknowledgement<Result> = { data: Result } | { error: ErrorBody };

/** For each event that the server sends: its listener. */
export interface ServerEvents extends CallServerEvents, MomentServerEvents {
  /** New or changed messages of one conversation, in `changeVersion` order. */
  'messages:changed': (messages: Message[]) => void;
  /** The recipient's membership, read position or view of the conversation changed; a catch-up has the details. */
  'conversation:changed': (reference: ConversationReference) => void;
  'conversation:peer-read': (position: ReadPosition) => void;
  'conversation:typing': (typing: { conversationId: string; userId: string }) => void;
  'presence:changed': (presence: Presence) => void;
  'profile:changed': (profile: UserProfile) => void;
  /** The recipient's friends, categories or blocked users changed. */
  'contacts:changed': () => void;
  'friend-requests:changed': () => void;
  'account:changed': () => void;
  'devices:changed': () => void;
  'device-transfers:changed': () => void;
  'device-transfer:progress': (progress: DeviceTransferProgress) => void;
}
export type ServerEventName = keyof ServerEvents;
