import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { BASE_ENVIRONMENT, RAISED_RATE_LIMITS } from './environment';

const BUNDLE_PATH = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

export interface ProductionServer {
  url: string;
  process: ChildProcess;
  logLines: string[];
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Runs the built server bundle in a process of its own, on loopback. `environment` needs DATABASE_URL and STORAGE_DIRECTORY. */
export async function startProductionServer(environment: Record<string, string>): Promise<ProductionServer> {
  const serverProcess = spawn(process.execPath, [BUNDLE_PATH], {
    env: { NODE_ENV: 'production', ...BASE_ENVIRONMENT, PORT: '0', RATE_LIMITS: RAISED_RATE_LIMITS, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');
  const logLines: string[] = [];

  const port = await new Promise<number>((resolve, reject) => {
    void exit.then(() => reject(new Error(`The server exited with code ${serverProcess.exitCode}`)));
    createInterface(serverProcess.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { msg: string; port: number };
      if (entry.msg === 'Server is listening') {
        resolve(entry.port);
      } else {
        logLines.push(line);
      }
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    process: serverProcess,
    logLines,
    async stop(signal = 'SIGTERM') {
      serverProcess.kill(signal);
      await exit;
    },
  };
}
