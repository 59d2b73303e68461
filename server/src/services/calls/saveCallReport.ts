import type { CallReport } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { callParticipants } from '../../database/schema/calls';
import type { Caller, ServiceContext } from '../context';
import { changeCall } from './changeCall';
import { matchParticipant } from './storedCalls';

/** Stores a joined device's state. Only a report from a connected device answers the pending ping. */
export async function saveCallReport(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { callId, isMuted, isCameraOn, isConnected }: CallReport,
): Promise<void> {
  const isJoinedDevice = and(
    matchParticipant(callId, userId),
    eq(callParticipants.status, 'joined'),
    eq(callParticipants.deviceId, deviceId),
  );
  const [participant] = await context.database
    .update(callParticipants)
    .set({ isPingPending: isConnected ? false : callParticipants.isPingPending })
    .where(isJoinedDevice)
    .returning();

  if (participant && (participant.isMuted !== isMuted || participant.isCameraOn !== isCameraOn)) {
    await changeCall(context, callId, async (transaction) => {
      const { rowCount } = await transaction
        .update(callParticipants)
        .set({ isMuted, isCameraOn })
        .where(isJoinedDevice);
      return rowCount !== 0;
    });
  }
}
