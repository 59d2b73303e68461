import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { retry } from 'es-toolkit';

export interface LocalService {
  stop: () => Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function probePort(port: number): Promise<void> {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

/** Starts a program from PATH, and resolves once it accepts connections on the loopback `port`. */
export async function startLocalService(
  command: string,
  commandArguments: string[],
  port: number,
  environment: Record<string, string> = {},
): Promise<LocalService> {
  const serviceProcess = spawn(command, commandArguments, { stdio: 'ignore', env: { ...process.env, ...environment } });
  await once(serviceProcess, 'spawn');
  const exit = once(serviceProcess, 'exit');
  await retry(() => probePort(port), { retries: 600, delay: 100 });
  return {
    async stop() {
      serviceProcess.kill('SIGKILL');
      await exit;
    },
  };
}

export function startRedis(port: number): Promise<LocalService> {
  return startLocalService('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', ''], port);
}
