import { z } from 'zod';

import { counterSchema, idSchema } from './primitives';
import type { UserProfile } from './users';

export const CALL_RING_TIMEOUT_MS = 45_000;
export const CALL_RECONNECT_WINDOW_MS = 20_000;
export const CALL_MAX_PARTICIPANTS = 9;

const SDP_MAX_LENGTH = 64 * 1024;
const CANDIDATE_MAX_LENGTH = 1024;

export const CALL_MEDIA = ['voice', 'video'] as const;
export type CallMedia = (typeof CALL_MEDIA)[number];

export const CALL_STATUSES = ['ringing', 'active', 'ended', 'missed', 'declined', 'failed'] as const;
export type CallStatus = (typeof CALL_STATUSES)[number];

/** The final statuses, with `cancelled` and `busy` as two causes of `missed`. */
export const CALL_OUTCOMES = ['ended', 'missed', 'cancelled', 'busy', 'declined', 'failed'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

export const PARTICIPANT_STATUSES = ['ringing', 'joined', 'left', 'failed', 'declined', 'missed', 'busy'] as const;
export type ParticipantStatus = (typeof PARTICIPANT_STATUSES)[number];

export interface CallParticipant {
  user: UserProfile;
  status: ParticipantStatus;
  /** Addresses the joined device in signals. Each join gets a higher one; 0 before the first. */
  peerId: number;
  isMuted: boolean;
  isCameraOn: boolean;
}

export interface Call {
  id: string;
  conversationId: string;
  /** The seq of the call's only message. */
  messageSeq: number;
  isGroup: boolean;
  caller: UserProfile;
  media: CallMedia;
  status: CallStatus;
  /** Null while the call is live. */
  outcome: CallOutcome | null;
  /** Rises with every change, so that a device can discard an outdated snapshot. */
  version: number;
  createdAt: number;
  /** When the first callee answered. */
  startedAt: number | null;
  endedAt: number | null;
  /** Everyone who was rung or has joined, the caller included. */
  participants: CallParticipant[];
}

/** The `details.call` of a call's message. */
export const callRecordSchema = z.object({
  media: z.enum(CALL_MEDIA),
  /** Absent while the call is live. */
  outcome: z.enum(CALL_OUTCOMES).optional(),
  /** Absent unless the call was answered and has ended. */
  durationSeconds: counterSchema.optional(),
});
export type CallRecord = z.infer<typeof callRecordSchema>;

export const callReferenceSchema = z.object({ callId: idSchema });

export const callStartSchema = z.object({
  conversationId: idSchema,
  media: z.enum(CALL_MEDIA),
  /** The members to ring in a group. A direct call rings the peer. */
  calleeIds: z
    .array(idSchema)
    .max(CALL_MAX_PARTICIPANTS - 1)
    .default([]),
});
export type CallStart = z.infer<typeof callStartSchema>;

export const callJoinSchema = callReferenceSchema.extend({ media: z.enum(CALL_MEDIA) });
export type CallJoin = z.infer<typeof callJoinSchema>;

export const callLeaveSchema = callReferenceSchema.extend({ hasFailed: z.boolean().default(false) });
export type CallLeave = z.infer<typeof callLeaveSchema>;

export const callReportSchema = callReferenceSchema.extend({
  isMuted: z.boolean(),
  isCameraOn: z.boolean(),
  /** False while the device has peers and reaches none of them. */
  isConnected: z.boolean(),
});
export type CallReport = z.infer<typeof callReportSchema>;

/** `joinedCallId` is the call that the device has media open for. */
export const callSyncSchema = z.object({ joinedCallId: idSchema.nullable() });
export type CallSync = z.infer<typeof callSyncSchema>;

const signalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['offer', 'answer']), offerId: counterSchema, sdp: z.string().max(SDP_MAX_LENGTH) }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(CANDIDATE_MAX_LENGTH),
    sdpMid: z.string().max(CANDIDATE_MAX_LENGTH).nullish(),
    sdpMLineIndex: counterSchema.nullish(),
  }),
  z.object({ type: z.literal('restart-request') }),
]);
export type Signal = z.infer<typeof signalSchema>;

/** `peerId` is the recipient on the way to the server, and the sender on the way from it. */
export const callSignalSchema = callReferenceSchema.extend({ peerId: counterSchema, signal: signalSchema });
export type CallSignal = z.infer<typeof callSignalSchema>;

export interface IceConfiguration {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface JoinedCall {
  call: Call;
  iceConfiguration: IceConfiguration;
}

export interface CallClientEvents {
  'call:start': { payload: CallStart; result: JoinedCall };
  'call:join': { payload: CallJoin; result: JoinedCall };
  /** Declines a call that rings, or hangs up one that this device has joined. */
  'call:leave': { payload: CallLeave; result: null };
  'call:report': { payload: CallReport; result: null };
  'call:signal': { payload: CallSignal; result: null };
  /** Returns the live calls of the user's conversations. */
  'call:sync': { payload: CallSync; result: Call[] };
}

export interface CallServerEvents {
  'call:changed': (call: Call) => void;
  'call:signal': (signal: CallSignal) => void;
  /** A joined device answers with `call:report`. */
  'call:ping': () => void;
}
