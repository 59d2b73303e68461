import { createAdapter } from '@socket.io/redis-adapter';
import { noop } from 'es-toolkit';

import type { SocketServer } from './socketServer';
import type { RedisConnections } from '../adapters/redis';

const RESYNC_EVENT = 'resync';

export function shareEventsThroughRedis(io: SocketServer, { commands, subscriber }: RedisConnections): void {
  // The adapter leaves a rejected `publish` unhandled. An event that is lost here is recovered by the resync below.
  const publisher = {
    publish: (channel: string, message: string | Buffer) => commands.publish(channel, message).catch(noop),
    on: commands.on.bind(commands),
    off: commands.off.bind(commands),
  };
  io.adapter(createAdapter(publisher, subscriber));

  /** Each device reconnects after a random delay, which checks its session and fetches what it missed. */
  function closeLocalTransports(): void {
    io.sockets.sockets.forEach((socket) => socket.conn.close());
  }

  function resyncAllProcesses(): void {
    closeLocalTransports();
    io.serverSideEmit(RESYNC_EVENT);
  }

  // Both connections are ready at start-up, so `ready` now means the end of an outage.
  commands.on('ready', resyncAllProcesses);
  subscriber.on('ready', resyncAllProcesses);
  io.on(RESYNC_EVENT, closeLocalTransports);
}
