import type { DeviceSocket } from './socketServer';

const MAX_BUFFERED_LENGTH = 8 * 1024 * 1024;

/** Closes the connection of a client that has stopped reading. Its next connection catches up from the database. */
export function limitSendBuffer({ conn: connection }: DeviceSocket): void {
  let bufferedLength = 0;

  // Engine.IO flushes again only after the operating system has accepted the previous flush.
  connection.on('flush', () => {
    bufferedLength = 0;
  });
  connection.on('packetCreate', (packet: { data?: string }) => {
    if (bufferedLength > MAX_BUFFERED_LENGTH) {
      connection.close(true);
    }
    bufferedLength += packet.data?.length ?? 0;
  });
}
