import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export interface TcpProxy {
  /** The target's URL with the proxy's port. */
  url: string;
  /** While blocked, open connections are cut and new ones are refused. */
  setBlocked: (isBlocked: boolean) => void;
  close: () => Promise<void>;
}

/** A loopback proxy through which a test takes one client offline. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let isBlocked = false;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (isBlocked) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const targetSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setBlocked(value: boolean): void {
    isBlocked = value;
    if (isBlocked) {
      clientSockets.forEach((socket) => socket.destroy());
    }
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href.replace(/\/$/, ''),
    setBlocked,
    async close() {
      setBlocked(true);
      await once(server.close(), 'close');
    },
  };
}
