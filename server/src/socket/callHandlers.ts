import {
  callJoinSchema,
  callLeaveSchema,
  callReportSchema,
  callSignalSchema,
  callStartSchema,
  callSyncSchema,
  type CallClientEvents,
} from '@tern/protocol';

import { runWithMutex } from './runWithMutex';
import type { EventHandler, EventHandlers } from './socketServer';
import { joinCall } from '../services/calls/joinCall';
import { leaveCall } from '../services/calls/leaveCall';
import { relayCallSignal } from '../services/calls/relayCallSignal';
import { saveCallReport } from '../services/calls/saveCallReport';
import { startCall } from '../services/calls/startCall';
import { syncCalls } from '../services/calls/syncCalls';

/** A device's call events run in arrival order, so that a candidate cannot overtake its offer, nor a sync a join. */
function createCallHandler<Result>(handler: EventHandler<Result>): EventHandler<Result> {
  return (context, socket, payload) =>
    runWithMutex(socket.data.callMutex, async () => {
      await context.rateLimiter.consumePoints('callEvents', socket.data.caller.deviceId);
      return handler(context, socket, payload);
    });
}

export const CALL_HANDLERS: EventHandlers<keyof CallClientEvents> = {
  'call:start': createCallHandler((context, socket, payload) =>
    startCall(context, socket.data.caller, callStartSchema.parse(payload)),
  ),
  'call:join': createCallHandler((context, socket, payload) =>
    joinCall(context, socket.data.caller, callJoinSchema.parse(payload)),
  ),
  'call:sync': createCallHandler((context, socket, payload) =>
    syncCalls(context, socket.data.caller, callSyncSchema.parse(payload)),
  ),
  'call:leave': createCallHandler(async (context, socket, payload) => {
    await leaveCall(context, socket.data.caller, callLeaveSchema.parse(payload));
    return null;
  }),
  'call:report': createCallHandler(async (context, socket, payload) => {
    await saveCallReport(context, socket.data.caller, callReportSchema.parse(payload));
    return null;
  }),
  'call:signal': createCallHandler(async (context, socket, payload) => {
    await relayCallSignal(context, socket.data.caller, callSignalSchema.parse(payload));
    return null;
  }),
};
