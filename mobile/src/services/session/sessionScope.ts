import { ApiError, isRetryableErrorCode } from '@tern/protocol';
import { noop } from 'es-toolkit';

import type { CancelTimer, DeviceAdapters } from '@/adapters/DeviceAdapters';

import { NetworkError } from '../api/NetworkError';

// A system call, such as the request for a push token, cannot be aborted and may never settle.
const DISPOSE_TIMEOUT_MS = 3000;

/** Owns a session's timers, subscriptions and background work, so that none of them outlives it. */
export interface SessionScope {
  signal: AbortSignal;
  addCleanup: (cleanup: () => void) => void;
  setTimeout: (callback: () => void, delayMs: number) => CancelTimer;
  /** Reports an unexpected failure of `task`. A transient one is left to the next reconnect or refresh. */
  runInBackground: (task: Promise<unknown>) => void;
  waitUntilIdle: () => Promise<void>;
  dispose: () => Promise<void>;
}

export function isTransientError(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && isRetryableErrorCode(error.code));
}

export function createSessionScope({ clock, reportError }: DeviceAdapters): SessionScope {
  const abortController = new AbortController();
  const { signal } = abortController;
  const cleanups = new Set<() => void>();
  const runningTasks = new Set<Promise<unknown>>();

  async function waitUntilIdle(): Promise<void> {
    while (runningTasks.size > 0) {
      await Promise.all(runningTasks);
    }
  }

  function runCleanups(): void {
    cleanups.forEach((cleanup) => cleanup());
    cleanups.clear();
  }

  function handleTaskError(error: unknown): void {
    const isSessionEnding = signal.aborted || (error instanceof ApiError && error.code === 'session_invalid');
    if (!isSessionEnding && !isTransientError(error)) {
      reportError(error);
    }
  }

  return {
    signal,
    addCleanup(cleanup) {
      cleanups.add(cleanup);
    },
    setTimeout(callback, delayMs) {
      if (signal.aborted) {
        return noop;
      }
      const cancelTimer = clock.setTimeout(() => {
        cleanups.delete(cancelTimer);
        callback();
      }, delayMs);
      cleanups.add(cancelTimer);
      return () => {
        cleanups.delete(cancelTimer);
        cancelTimer();
      };
    },
    runInBackground(task) {
      const trackedTask = task.catch(handleTaskError).finally(() => runningTasks.delete(trackedTask));
      runningTasks.add(trackedTask);
    },
    waitUntilIdle,
    async dispose() {
      abortController.abort();
      runCleanups();
      await new Promise<void>((resolve) => {
        cleanups.add(clock.setTimeout(resolve, DISPOSE_TIMEOUT_MS));
        void waitUntilIdle().then(resolve);
      });
      runCleanups();
    },
  };
}
