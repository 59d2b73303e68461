import type { Acknowledgement, ClientEventName, ClientEvents } from '@tern/protocol';
import { isFunction } from 'es-toolkit';

import type { DeviceSocket } from './socketServer';
import { toErrorBody } from '../middleware/errorMapping';
import type { ServiceContext } from '../services/context';
import { assertDatabaseCapacity } from '../services/health/assertDatabaseCapacity';

/** Runs `handler` for each `eventName` on `socket`, and acknowledges with its result or its error. */
export function handleEvent<Name extends ClientEventName>(
  context: ServiceContext,
  socket: DeviceSocket,
  eventName: Name,
  handler: (payload: unknown) => Promise<ClientEvents[Name]['result']>,
): void {
  async function respondToEvent(payload: unknown, acknowledge: unknown): Promise<void> {
    let acknowledgement: Acknowledgement<ClientEvents[Name]['result']>;
    const startTimeMs = performance.now();
    try {
      assertDatabaseCapacity(context);
      acknowledgement = { data: await handler(payload) };
    } catch (error) {
      acknowledgement = { error: toErrorBody(error, context.logger) };
    }
    context.metrics?.recordOperation(
      eventName,
      'error' in acknowledgement ? acknowledgement.error.code : 'ok',
      startTimeMs,
    );
    if (isFunction(acknowledge)) {
      acknowledge(acknowledgement);
    }
  }

  socket.on<string>(eventName, (...values: unknown[]) => {
    context.backgroundTasks.start(respondToEvent(values[0], values.at(-1)));
  });
}
