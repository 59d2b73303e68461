import type { CallLeave } from '@tern/protocol';

import { callParticipants } from '../../database/schema/calls';
import type { Caller, ServiceContext } from '../context';
import { changeCall } from './changeCall';
import { findParticipant, matchParticipant } from './storedCalls';

/** Declines a ringing call or hangs up. Once one device has answered, the user's other devices change nothing. */
export async function leaveCall(
  context: ServiceContext,
  { userId, deviceId }: Caller,
  { callId, hasFailed }: CallLeave,
): Promise<void> {
  await changeCall(context, callId, async (transaction, call) => {
    const participant = findParticipant(call, userId);
    const isRinging = participant?.status === 'ringing';
    const isJoinedDevice = participant?.status === 'joined' && participant.deviceId === deviceId;
    if (!isRinging && !isJoinedDevice) {
      return false;
    }

    const leavingStatus = hasFailed ? 'failed' : 'left';
    await transaction
      .update(callParticipants)
      .set({ status: isRinging ? 'declined' : leavingStatus })
      .where(matchParticipant(callId, userId));
    return true;
  });
}
