import type { Logger } from 'pino';

import { logUnexpectedError } from './logUnexpectedError';

/** Tracks work that no response waits for, so that failures are logged and shutdown can wait for it. */
export interface BackgroundTasks {
  start: (task: Promise<unknown>) => void;
  waitUntilIdle: () => Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    start(task) {
      const trackedTask = task
        .catch((error: unknown) => {
          logUnexpectedError(logger, error, 'Background task failed');
        })
        .finally(() => runningTasks.delete(trackedTask));
      runningTasks.add(trackedTask);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.all(runningTasks);
      }
    },
  };
}
