import type { CallSignal } from '@tern/protocol';
import { and, eq } from 'drizzle-orm';

import { callParticipants } from '../../database/schema/calls';
import type { Caller, ServiceContext } from '../context';

/** Passes a signal between two joined devices. Any other is dropped, as one in flight at a hang-up must be. */
export async function relayCallSignal(
  { database, events }: ServiceContext,
  { deviceId }: Caller,
  { callId, peerId, signal }: CallSignal,
): Promise<void> {
  const participants = await database
    .select({ deviceId: callParticipants.deviceId, peerId: callParticipants.peerId })
    .from(callParticipants)
    .where(and(eq(callParticipants.callId, callId), eq(callParticipants.status, 'joined')));
  const sender = participants.find((participant) => participant.deviceId === deviceId);
  const recipient = participants.find((participant) => participant.peerId === peerId);

  if (sender && recipient?.deviceId) {
    events.publishToDevices([recipient.deviceId], 'call:signal', { callId, peerId: sender.peerId, signal });
  }
}
