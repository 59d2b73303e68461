import type { Call, ParticipantStatus, UserProfile } from '@tern/protocol';
import { eq, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Database } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import { callParticipants, calls, type CallRow, type ParticipantRow } from '../../database/schema/calls';
import { profileColumns, serializeProfile } from '../users/serializeProfile';

export interface StoredParticipant extends ParticipantRow {
  user: UserProfile;
}

export interface StoredCall extends CallRow {
  participants: StoredParticipant[];
}

/** Whether the query's `callParticipants` row is audibly ringing or joined. It matches the table's partial index. */
export const isParticipantLive = sql`(${callParticipants.status} in ('ringing', 'joined') and not ${callParticipants.isSilenced})`;

export function matchParticipant(callId: string, userId: string): SQL {
  return sql`(${callParticipants.callId} = ${callId} and ${callParticipants.userId} = ${userId})`;
}

export async function selectCalls(database: Database, filter: SQL | undefined): Promise<StoredCall[]> {
  const rows = await database
    .select({ call: calls, participant: callParticipants, user: profileColumns })
    .from(calls)
    .innerJoin(callParticipants, eq(callParticipants.callId, calls.id))
    .innerJoin(users, eq(users.id, callParticipants.userId))
    .where(filter)
    .orderBy(callParticipants.peerId, callParticipants.userId);

  return Object.values(groupBy(rows, ({ call }) => call.id)).map((callRows) => ({
    ...requireRow(callRows).call,
    participants: callRows.map(({ participant, user }) => ({ ...participant, user: serializeProfile(user) })),
  }));
}

export async function getStoredCall(database: Database, callId: string): Promise<StoredCall> {
  return requireRow(await selectCalls(database, eq(calls.id, callId)));
}

export function findParticipant(call: StoredCall | undefined, userId: string): StoredParticipant | undefined {
  return call?.participants.find((participant) => participant.userId === userId);
}

export function countParticipants({ participants }: StoredCall, status: ParticipantStatus): number {
  return participants.filter((participant) => participant.status === status).length;
}

/** The call as everyone but a silenced callee sees it. */
export function serializeCall(call: StoredCall): Call {
  const { id, conversationId, messageSeq, isGroup, media, status, outcome, version, participants } = call;
  return {
    id,
    conversationId,
    messageSeq,
    isGroup,
    caller: requireRow(participants.filter(({ userId }) => userId === call.callerId)).user,
    media,
    status,
    outcome,
    version,
    createdAt: call.createdAt.getTime(),
    startedAt: call.startedAt?.getTime() ?? null,
    endedAt: call.endedAt?.getTime() ?? null,
    participants: participants.map(({ user, status, peerId, isMuted, isCameraOn }) => ({
      user,
      status,
      peerId,
      isMuted,
      isCameraOn,
    })),
  };
}

/** A silenced callee sees nothing of a direct call, and sees a group call as a member who was not rung. */
export function serializeCallForUser(call: StoredCall, userId: string): Call | undefined {
  if (!findParticipant(call, userId)?.isSilenced) {
    return serializeCall(call);
  }
  const participants = call.participants.filter((participant) => participant.userId !== userId);
  return call.isGroup ? serializeCall({ ...call, participants }) : undefined;
}
