import {
  callJoinSchema,
  callLeaveSchema,
  callReportSchema,
  callSignalSchema,
  callStartSchema,
  callSyncSchema,
  type CallClientEvents,
  type ClientEvents,
} from '@tern/protocol';
import { Mutex } from 'es-toolkit';

import { handleEvent } from './handleEvent';
import type { DeviceSocket } from './socketServer';
import { joinCall } from '../services/calls/joinCall';
import { leaveCall } from '../services/calls/leaveCall';
import { relayCallSignal } from '../services/calls/relayCallSignal';
import { saveCallReport } from '../services/calls/saveCallReport';
import { startCall } from '../services/calls/startCall';
import { syncCalls } from '../services/calls/syncCalls';
import type { ServiceContext } from '../services/context';

export function registerCallHandlers(context: ServiceContext, socket: DeviceSocket): void {
  const caller = socket.data;
  // A device's events run in arrival order, so that a candidate cannot overtake its offer, nor a sync a join.
  const mutex = new Mutex();

  function handleCallEvent<Name extends keyof CallClientEvents>(
    eventName: Name,
    handler: (payload: unknown) => Promise<ClientEvents[Name]['result']>,
  ): void {
    handleEvent(context, socket, eventName, async (payload) => {
      await mutex.acquire();
      try {
        await context.rateLimiter.consumePoints('callEvents', caller.deviceId);
        return await handler(payload);
      } finally {
        mutex.release();
      }
    });
  }

  handleCallEvent('call:start', (payload) => startCall(context, caller, callStartSchema.parse(payload)));
  handleCallEvent('call:join', (payload) => joinCall(context, caller, callJoinSchema.parse(payload)));
  handleCallEvent('call:sync', (payload) => syncCalls(context, caller, callSyncSchema.parse(payload)));

  handleCallEvent('call:leave', async (payload) => {
    await leaveCall(context, caller, callLeaveSchema.parse(payload));
    return null;
  });

  handleCallEvent('call:report', async (payload) => {
    await saveCallReport(context, caller, callReportSchema.parse(payload));
    return null;
  });

  handleCallEvent('call:signal', async (payload) => {
    await relayCallSignal(context, caller, callSignalSchema.parse(payload));
    return null;
  });
}
