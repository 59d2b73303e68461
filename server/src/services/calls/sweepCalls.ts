import { CALL_RECONNECT_WINDOW_MS, CALL_RING_TIMEOUT_MS } from '@tern/protocol';
import { and, eq, inArray, isNull, lte, not, or, sql, type SQL } from 'drizzle-orm';

import { devices } from '../../database/schema/accounts';
import { callParticipants, calls } from '../../database/schema/calls';
import { memberships } from '../../database/schema/conversations';
import { matchBlock } from '../blocks/blockConditions';
import type { ServiceContext } from '../context';
import { changeCall } from './changeCall';
import { isParticipantLive } from './storedCalls';
import { canMemberSend } from '../conversations/conversationAccess';
import { logUnexpectedError } from '../logUnexpectedError';

export const CALL_SWEEP_INTERVAL_MS = 1000;
const PING_INTERVAL_MS = 2000;

/** Left the group, removed or blocked the friend, or was signed out on the joined device. */
const hasLostAccess = sql`(
  not exists (
    select from ${memberships}
    where ${memberships.conversationId} = ${calls.conversationId} and ${memberships.userId} = ${callParticipants.userId}
      and ${canMemberSend} and not ${matchBlock(memberships.userId, memberships.peerId)}
  )
  or exists (select from ${devices} where ${devices.id} = ${callParticipants.deviceId} and ${devices.tokenHash} is null)
)`;

/** The status that a live participant must move to at the time `nowMs`, or null if there is none. */
function buildExpiredStatus(nowMs: number): SQL {
  const hasRungOut = lte(calls.createdAt, new Date(nowMs - CALL_RING_TIMEOUT_MS));
  const isPingOverdue = lte(callParticipants.pingedAt, new Date(nowMs - CALL_RECONNECT_WINDOW_MS));
  return sql`case
    when ${callParticipants.status} = 'ringing' then case
      when ${hasRungOut} or (not ${callParticipants.isSilenced} and ${hasLostAccess}) then 'missed'
    end
    when ${callParticipants.isPingPending} and ${isPingOverdue} then 'failed'
    when ${hasLostAccess} then 'left'
  end`;
}

async function expireParticipants(context: ServiceContext): Promise<void> {
  const expiredStatus = buildExpiredStatus(context.clock.now().getTime());
  const isExpired = and(
    eq(calls.id, callParticipants.callId),
    isNull(calls.endedAt),
    inArray(callParticipants.status, ['ringing', 'joined']),
    sql`${expiredStatus} is not null`,
  );
  const dueCalls = await context.database
    .selectDistinct({ id: calls.id })
    .from(callParticipants)
    .innerJoin(calls, isExpired);

  for (const { id } of dueCalls) {
    await changeCall(context, id, async (transaction) => {
      const { rowCount } = await transaction
        .update(callParticipants)
        .set({ status: expiredStatus })
        .from(calls)
        .where(and(eq(calls.id, id), isExpired));
      return rowCount !== 0;
    }).catch((error: unknown) => logUnexpectedError(context.logger, error, `Expiry of callId ${id} failed`));
  }
}

/** The server asks, rather than the phone reporting on a timer, because Android stops timers in the background. */
async function pingParticipants({ database, clock, events }: ServiceContext): Promise<void> {
  const now = clock.now();
  const { callId, userId, status, isPingPending, pingedAt, deviceId } = callParticipants;
  const isDue = or(isNull(pingedAt), lte(pingedAt, new Date(now.getTime() - PING_INTERVAL_MS)));
  // Skipping locked rows avoids a deadlock with a transaction that changes several participants.
  const dueKeys = database
    .select({ callId, userId })
    .from(callParticipants)
    .where(and(isParticipantLive, eq(status, 'joined'), not(isPingPending), isDue))
    .for('no key update', { skipLocked: true });
  const participants = await database
    .update(callParticipants)
    .set({ pingedAt: now, isPingPending: true })
    .where(sql`(${callId}, ${userId}) in ${dueKeys}`)
    .returning({ deviceId });
  events.publishToDevices(
    participants.flatMap((participant) => participant.deviceId ?? []),
    'call:ping',
  );
}

/** Enforces the ring timeout and the reconnect window, which starts at a device's first unanswered ping. */
export async function sweepCalls(context: ServiceContext): Promise<void> {
  await expireParticipants(context);
  await pingParticipants(context);
}
