import { noop } from 'es-toolkit';
import type PQueue from 'p-queue';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';
import type { Transfer } from '@/stores/fileStore';

import { TransferCancelledError } from './TransferCancelledError';
import type { SessionCore } from '../session/SessionCore';

// A request that times out keeps the bytes that it has transferred, so this only has to detect a stalled connection.
const REQUEST_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 200;

/** One running transfer. After `abort`, it reports nothing and its promises reject with TransferCancelledError. */
export interface TransferJob {
  /** Runs one request when the queue has room. Transfers take turns by request, so a large one starves none. */
  runRequest: <Result>(sendRequest: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;
  waitUntilOnline: () => Promise<void>;
  waitSeconds: (seconds: number) => Promise<void>;
  getTransferredBytes: () => number;
  reportProgress: (transferredBytes: number, totalBytes: number) => void;
  reportFailure: (error: unknown) => void;
  assertActive: () => void;
  abort: () => void;
}

interface TransferJobOptions {
  queue: PQueue;
  initialTransfer: Transfer;
  onChange: (transfer: Transfer) => void;
}

function getPercentage({ transferredBytes, totalBytes }: Transfer): number {
  return Math.floor((transferredBytes / totalBytes) * 100);
}

export function createTransferJob(
  { adapters, connection, scope }: SessionCore,
  { queue, initialTransfer, onChange }: TransferJobOptions,
): TransferJob {
  let transfer = initialTransfer;
  let reportedAt = 0;
  let isAborted = false;
  let abortCurrentStep: () => void = noop;

  function reportChange(change: Partial<Transfer>): void {
    transfer = { ...transfer, ...change };
    reportedAt = adapters.clock.now();
    if (!isAborted) {
      onChange(transfer);
    }
  }

  function assertActive(): void {
    if (isAborted) {
      throw new TransferCancelledError(`The ${transfer.direction} was aborted`);
    }
  }

  async function waitForEvent(subscribe: (listener: () => void) => Unsubscribe): Promise<void> {
    assertActive();
    let unsubscribe: Unsubscribe = noop;
    await new Promise<void>((resolve) => {
      abortCurrentStep = resolve;
      unsubscribe = subscribe(resolve);
    });
    unsubscribe();
    assertActive();
  }

  async function runWithTimeout<Result>(sendRequest: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    assertActive();
    const controller = new AbortController();
    abortCurrentStep = () => controller.abort();
    const cancelTimer = scope.setTimeout(abortCurrentStep, REQUEST_TIMEOUT_MS);
    // A connection on the previous network would otherwise stall until the timeout.
    const unsubscribe = adapters.connectivity.subscribe(abortCurrentStep);
    try {
      return await sendRequest(controller.signal);
    } catch (error) {
      // Expo's fetch would otherwise keep buffering a response that nothing reads.
      controller.abort();
      throw error;
    } finally {
      cancelTimer();
      unsubscribe();
    }
  }

  return {
    async runRequest(sendRequest) {
      const priority = transfer.direction === 'upload' ? 1 : 0;
      const result = await queue.add(() => runWithTimeout(sendRequest), { priority });
      assertActive();
      return result;
    },
    async waitUntilOnline() {
      if (!connection.isOnline()) {
        reportChange({ status: 'waiting' });
        await waitForEvent(connection.onConnect);
      }
      reportChange({ status: 'running' });
    },
    async waitSeconds(seconds) {
      if (seconds > 0) {
        await waitForEvent((listener) => scope.setTimeout(listener, seconds * 1000));
      }
    },
    getTransferredBytes: () => transfer.transferredBytes,
    reportProgress(transferredBytes, totalBytes) {
      const previousPercentage = getPercentage(transfer);
      transfer = { ...transfer, transferredBytes, totalBytes };
      if (getPercentage(transfer) !== previousPercentage || adapters.clock.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
        reportChange(transfer);
      }
    },
    reportFailure: (error) => reportChange({ status: 'failed', error }),
    assertActive,
    abort() {
      isAborted = true;
      abortCurrentStep();
    },
  };
}
