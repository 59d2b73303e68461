import { CALL_RING_TIMEOUT_MS, type CallOutcome, type CallStatus } from '@tern/protocol';

import { countParticipants, type StoredCall } from './storedCalls';
import type { CallRow } from '../../database/schema/calls';

const STATUS_BY_OUTCOME: Record<CallOutcome, CallStatus> = {
  ended: 'ended',
  missed: 'missed',
  cancelled: 'missed',
  busy: 'missed',
  declined: 'declined',
  failed: 'failed',
};

function getOutcome(call: StoredCall, hasFailure: boolean, now: Date): CallOutcome {
  if (call.status === 'active') {
    return hasFailure ? 'failed' : 'ended';
  }
  if (now.getTime() - call.createdAt.getTime() >= CALL_RING_TIMEOUT_MS) {
    return 'missed';
  }
  if (countParticipants(call, 'joined') === 0) {
    return hasFailure ? 'failed' : 'cancelled';
  }
  if (countParticipants(call, 'declined') > 0) {
    return 'declined';
  }
  return countParticipants(call, 'busy') > 0 ? 'busy' : 'missed';
}

/**
 * Returns the columns that change now that the call has these participants. `hasFailure` says whether the change
 * was a participant's lost connection.
 *
 *   ringing → active | missed | declined | failed
 *   active  → ended | failed
 */
export function getCallTransition(call: StoredCall, hasFailure: boolean, now: Date): Partial<CallRow> {
  const joinedCount = countParticipants(call, 'joined');
  if (joinedCount >= 2) {
    return call.status === 'ringing' ? { status: 'active', startedAt: now } : {};
  }
  if (joinedCount === 1 && countParticipants(call, 'ringing') > 0) {
    return {};
  }

  const outcome = getOutcome(call, hasFailure, now);
  return { status: STATUS_BY_OUTCOME[outcome], outcome, endedAt: now };
}
