import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';

export interface TcpProxy {
  /** The target's URL with the proxy's port. */
  url: string;
  /** While blocked, open connections are cut and new ones are refused. */
  setBlocked: (isBlocked: boolean) => void;
  /** From now on, cuts every open connection each time that `byteCount` more bytes have passed in either direction. */
  setCutInterval: (byteCount: number, onCut?: () => void) => void;
  getStatistics: () => { byteCount: number; cutCount: number };
  close: () => Promise<void>;
}

/** A loopback proxy through which a test takes one client offline. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  const statistics = { byteCount: 0, cutCount: 0 };
  let isBlocked = false;
  let cutInterval = Infinity;
  let onCut: (() => void) | undefined;
  let nextCutByteCount = Infinity;

  function cutConnections(): void {
    clientSockets.forEach((socket) => socket.destroy());
  }

  function createByteCounter(): Transform {
    return new Transform({
      transform(chunk: Buffer, _encoding, callback) {
        statistics.byteCount += chunk.length;
        if (statistics.byteCount >= nextCutByteCount) {
          nextCutByteCount += cutInterval;
          statistics.cutCount += 1;
          cutConnections();
          onCut?.();
        }
        callback(null, chunk);
      },
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isBlocked) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const targetSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(clientSocket, createByteCounter(), targetSocket, createByteCounter(), clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setBlocked(value: boolean): void {
    isBlocked = value;
    if (isBlocked) {
      cutConnections();
    }
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href.replace(/\/$/, ''),
    setBlocked,
    setCutInterval(byteCount, listener) {
      cutInterval = byteCount;
      nextCutByteCount = statistics.byteCount + byteCount;
      onCut = listener;
    },
    getStatistics: () => ({ ...statistics }),
    async close() {
      setBlocked(true);
      await once(server.close(), 'close');
    },
  };
}
