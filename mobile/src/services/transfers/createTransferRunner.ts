import { ApiError, hasErrorCode } from '@tern/protocol';
import { omit } from 'es-toolkit';
import PQueue from 'p-queue';

import type { FileStore, Transfer } from '@/stores/fileStore';

import { createTransferJob, type TransferJob } from './createTransferJob';
import { TransferCancelledError } from './TransferCancelledError';
import type { SessionCore } from '../session/SessionCore';
import { isTransientError } from '../session/sessionScope';

/** The delays between attempts that fail while online without transferring a byte. After the last, the transfer fails. */
const RETRY_DELAYS_SECONDS = [0, 0, 1, 2, 4, 8];
const MEDIA_CONCURRENCY = 4;
const DOCUMENT_CONCURRENCY = 2;

interface TransferTask<Result> extends Pick<Transfer, 'direction' | 'totalBytes'> {
  path: string;
  /** Documents and videos have a queue of their own, so that they never delay photos and voice messages. */
  isDocument: boolean;
  /** Continues from the last transferred byte. It is called again after a transient failure. */
  runAttempt: (job: TransferJob) => Promise<Result>;
}

export interface TransferRunner {
  /** While a transfer of `task.path` is running, returns that one's promise. */
  runTransfer: <Result>(task: TransferTask<Result>) => Promise<Result>;
  abortTransfer: (path: string) => void;
}

export function createTransferRunner(core: SessionCore, store: FileStore): TransferRunner {
  const mediaQueue = new PQueue({ concurrency: MEDIA_CONCURRENCY });
  const documentQueue = new PQueue({ concurrency: DOCUMENT_CONCURRENCY });
  const runningTransfers = new Map<string, { job: TransferJob; promise: Promise<unknown> }>();

  function removeTransfer(path: string): void {
    runningTransfers.delete(path);
    store.setState(({ transfers }) => ({ transfers: omit(transfers, [path]) }));
  }

  function abortTransfer(path: string): void {
    runningTransfers.get(path)?.job.abort();
    removeTransfer(path);
  }

  async function runAttempts<Result>(job: TransferJob, { runAttempt }: TransferTask<Result>): Promise<Result> {
    let failureCount = 0;
    let maxTransferredBytes = 0;
    for (;;) {
      await job.waitUntilOnline();
      try {
        return await runAttempt(job);
      } catch (error) {
        if (job.getTransferredBytes() > maxTransferredBytes || !core.connection.isOnline()) {
          maxTransferredBytes = job.getTransferredBytes();
          failureCount = 0;
        }
        const delaySeconds = RETRY_DELAYS_SECONDS[failureCount];
        if (delaySeconds === undefined || !(isTransientError(error) || hasErrorCode(error, 'upload_offset_conflict'))) {
          throw error;
        }
        failureCount += 1;
        await job.waitSeconds((error instanceof ApiError && error.retryAfterSeconds) || delaySeconds);
      }
    }
  }

  async function completeTransfer<Result>(job: TransferJob, task: TransferTask<Result>): Promise<Result> {
    try {
      const result = await runAttempts(job, task);
      job.assertActive();
      removeTransfer(task.path);
      return result;
    } catch (error) {
      job.assertActive();
      runningTransfers.delete(task.path);
      job.reportFailure(error);
      throw error;
    }
  }

  core.scope.addCleanup(() => [...runningTransfers.keys()].forEach(abortTransfer));

  return {
    abortTransfer,
    async runTransfer<Result>(task: TransferTask<Result>) {
      const { path, direction, totalBytes, isDocument } = task;
      if (core.scope.signal.aborted) {
        throw new TransferCancelledError(`The session ended before the transfer of ${path}`);
      }
      const runningTransfer = runningTransfers.get(path);
      if (runningTransfer) {
        // A path is either uploaded or downloaded, so both callers expect the same result.
        return runningTransfer.promise as Promise<Result>;
      }

      const job = createTransferJob(core, {
        queue: isDocument ? documentQueue : mediaQueue,
        initialTransfer: { direction, totalBytes, status: 'running', transferredBytes: 0 },
        onChange: (transfer) => store.setState(({ transfers }) => ({ transfers: { ...transfers, [path]: transfer } })),
      });
      const promise = completeTransfer(job, task);
      runningTransfers.set(path, { job, promise });
      return promise;
    },
  };
}
