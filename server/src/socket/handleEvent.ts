import type { Acknowledgement, ClientEventName } from '@tern/protocol';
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

/** Runs the event's handler on the first of `eventArguments`, and passes the result or error to the last. */
export async function handleEvent(
  context: ServiceContext,
  socket: DeviceSocket,
  eventName: ClientEventName,
  eventArguments: unknown[],
): Promise<void> {
  let acknowledgement: Acknowledgement<unknown>;
  const startTimeMs = performance.now();
  try {
    assertDatabaseCapacity(context);
    acknowledgement = { data: await EVENT_HANDLERS[eventName](context, socket, eventArguments[0]) };
  } catch (error) {
    acknowledgement = { error: toErrorBody(error, context.logger) };
  }
  const outcome = 'error' in acknowledgement ? acknowledgement.error.code : 'ok';
  context.metrics?.recordOperation(eventName, outcome, startTimeMs);

  const acknowledge = eventArguments.at(-1);
  if (isFunction(acknowledge)) {
    acknowledge(acknowledgement);
  }
}
