import { ApiError, MAX_PENDING_EVENT_COUNT, type Acknowledgement, type ClientEventName } from '@tern/protocol';
import { isFunction } from 'es-toolkit';

import { CALL_HANDLERS } from './callHandlers';
import { CONVERSATION_HANDLERS } from './conversationHandlers';
import { DEVICE_TRANSFER_HANDLERS } from './deviceTransferHandlers';
import { MESSAGE_HANDLERS } from './messageHandlers';
import { PRESENCE_HANDLERS } from './presenceHandlers';
import type { DeviceSocket, EventHandlers } from './socketServer';
import { toErrorBody } from '../middleware/errorMapping';
import type { ServiceContext } from '../services/context';
import { assertDatabaseCapacity } from '../services/health/assertDatabaseCapacity';

/** All sockets share the table, so a connection's memory does not grow with the number of events. */
export const EVENT_HANDLERS: EventHandlers<ClientEventName> = {
  ...CONVERSATION_HANDLERS,
  ...MESSAGE_HANDLERS,
  ...DEVICE_TRANSFER_HANDLERS,
  ...PRESENCE_HANDLERS,
  ...CALL_HANDLERS,
};

export function isClientEventName(name: string): name is ClientEventName {
  return Object.hasOwn(EVENT_HANDLERS, name);
}

/** An event that waits for one of its socket's mutexes is not among the queries that `assertDatabaseCapacity` counts. */
function assertSocketCapacity({ data }: DeviceSocket): void {
  if (data.pendingEventCount > MAX_PENDING_EVENT_COUNT) {
    throw new ApiError('server_busy', `${MAX_PENDING_EVENT_COUNT} events of this socket are unanswered`, 1);
  }
}

/** Runs the event's handler on the first of `eventArguments`, and passes the result or error to the last. */
export async function handleEvent(
  context: ServiceContext,
  socket: DeviceSocket,
  eventName: ClientEventName,
  eventArguments: unknown[],
): Promise<void> {
  let acknowledgement: Acknowledgement<unknown>;
  const startTimeMs = performance.now();
  socket.data.pendingEventCount += 1;
  try {
    assertSocketCapacity(socket);
    assertDatabaseCapacity(context);
    acknowledgement = { data: await EVENT_HANDLERS[eventName](context, socket, eventArguments[0]) };
  } catch (error) {
    acknowledgement = { error: toErrorBody(error, context.logger) };
  }
  socket.data.pendingEventCount -= 1;
  const outcome = 'error' in acknowledgement ? acknowledgement.error.code : 'ok';
  context.metrics?.recordOperation(eventName, outcome, startTimeMs);

  const acknowledge = eventArguments.at(-1);
  if (isFunction(acknowledge)) {
    acknowledge(acknowledgement);
  }
}
