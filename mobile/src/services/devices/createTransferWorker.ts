import { getAttachmentPath, hasErrorCode, type DeviceTransfer, type DeviceTransferUpdate } from '@tern/protocol';

import type { TransferProgress } from './createTransferProgress';
import { updateDeviceTransfer } from '../api/deviceTransfers';
import type { SessionCore } from '../session/SessionCore';
import { isTransientError } from '../session/sessionScope';
import type { Transfers } from '../transfers/loadTransfers';
import { TransferCancelledError } from '../transfers/TransferCancelledError';

/** Resolves with the status to report, or with null if the server's status should stay. */
type TransferStep = (transfer: DeviceTransfer) => Promise<DeviceTransferUpdate | null>;

interface WorkerOptions {
  transfers: Transfers;
  progress: TransferProgress;
  onReceive: (transfer: DeviceTransfer) => void;
  /** Called when the server could not be told of a finished step, which must then be handled again. */
  onReportFailure: () => void;
}

/**
 * Returns the function that starts or stops this device's part in a transfer. The server's list is the only state,
 * so calling it for each fetched entry also resumes transfers after a restart or a reconnect.
 */
export function createTransferWorker(
  { credentials, http, scope }: SessionCore,
  { transfers, progress, onReceive, onReportFailure }: WorkerOptions,
): (transfer: DeviceTransfer) => void {
  const runningTransferIds = new Set<string>();

  async function uploadFile({ attachment }: DeviceTransfer): ReturnType<TransferStep> {
    const path = getAttachmentPath(attachment.id);
    // On a retry, `attachment` may describe the server's re-encoded copy of a photo, whose size differs.
    const { sizeBytes } = transfers.store.getState().files[path] ?? attachment;
    try {
      await transfers.uploadAttachment({ ...attachment, sizeBytes });
      return { status: 'queued' };
    } catch (error) {
      if (error instanceof TransferCancelledError) {
        return null;
      }
      const upload = transfers.store.getState().transfers[path];
      return { status: 'failed', failureReason: 'upload_failed', failedAtBytes: upload?.transferredBytes };
    }
  }

  async function downloadFile({ attachment }: DeviceTransfer): ReturnType<TransferStep> {
    try {
      await transfers.downloadAttachment(attachment, { isKept: true });
      return { status: 'delivered' };
    } catch {
      // The file stays queued on the server. Its row shows the failure from the file store, with Retry.
      return null;
    }
  }

  async function runStep(transfer: DeviceTransfer, step: TransferStep): Promise<void> {
    if (runningTransferIds.has(transfer.id)) {
      return;
    }
    runningTransferIds.add(transfer.id);
    const stopReporting = progress.reportProgress(transfer);
    try {
      const update = await step(transfer);
      if (update) {
        await updateDeviceTransfer(http, transfer.id, update);
      }
      if (update?.status === 'delivered') {
        onReceive(transfer);
      }
    } catch (error) {
      if (isTransientError(error)) {
        onReportFailure();
      }
      // The transfer was cancelled or deleted during the step; the next list has its status.
      if (!hasErrorCode(error, 'transfer_changed') && !hasErrorCode(error, 'not_found')) {
        throw error;
      }
    } finally {
      stopReporting();
      runningTransferIds.delete(transfer.id);
    }
  }

  function handleOutgoingTransfer(transfer: DeviceTransfer): void {
    if (transfer.status === 'uploading') {
      scope.runInBackground(runStep(transfer, uploadFile));
    } else if (transfer.status === 'failed' && transfer.failureReason !== 'upload_failed' && hasFile(transfer)) {
      transfers.cancelTransfer(transfer.attachment.id);
    }
  }

  function handleIncomingTransfer(transfer: DeviceTransfer): void {
    if (transfer.status === 'queued') {
      scope.runInBackground(runStep(transfer, downloadFile));
    } else if (transfer.status === 'failed' && hasFile(transfer)) {
      scope.runInBackground(transfers.deleteFile(transfer.attachment.id));
    }
  }

  function hasFile({ attachment }: DeviceTransfer): boolean {
    return getAttachmentPath(attachment.id) in transfers.store.getState().files;
  }

  return (transfer) => {
    if (transfer.fromDeviceId === credentials.deviceId) {
      handleOutgoingTransfer(transfer);
    } else if (transfer.toDeviceId === credentials.deviceId) {
      handleIncomingTransfer(transfer);
    }
  };
}
