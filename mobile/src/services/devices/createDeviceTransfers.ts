import { QueryObserver, type QueryObserverOptions } from '@tanstack/query-core';
import type { DeviceTransfer, NewDeviceTransfer } from '@tern/protocol';
import { once } from 'es-toolkit';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';
import type { LocalFile } from '@/adapters/Files';

import { createTransferProgress, type TransferProgress } from './createTransferProgress';
import { createTransferWorker } from './createTransferWorker';
import { DEVICE_TRANSFERS_QUERY_KEY } from './deviceQueryKeys';
import {
  createDeviceTransfer,
  deleteDeviceTransfer,
  fetchDeviceTransfers,
  updateDeviceTransfer,
} from '../api/deviceTransfers';
import type { SessionCore } from '../session/SessionCore';
import type { Transfers } from '../transfers/loadTransfers';

const REPORT_RETRY_DELAY_MS = 5000;

type DeviceTransferKind = NewDeviceTransfer['attachment']['kind'];

/** Sends files to the user's other devices, and receives theirs whichever screen is open. */
export interface DeviceTransfers {
  listQuery: QueryObserverOptions<DeviceTransfer[]>;
  progressStore: TransferProgress['store'];
  /** Calls `listener` each time that this device has received a whole file. */
  onReceive: (listener: (transfer: DeviceTransfer) => void) => Unsubscribe;
  /** Resolves once the transfer is listed. The upload continues in the background. */
  sendFile: (toDeviceId: string, file: LocalFile, kind: DeviceTransferKind) => Promise<void>;
  cancelTransfer: (transfer: DeviceTransfer) => Promise<void>;
  /** Restarts a failed transfer on its source, or a failed download on its target. */
  retryTransfer: (transfer: DeviceTransfer) => Promise<void>;
  /** Removes the entry and the file from this device. */
  deleteTransfer: (transfer: DeviceTransfer) => Promise<void>;
}

export function createDeviceTransfers(core: SessionCore, transfers: Transfers): DeviceTransfers {
  const { connection, http, queryClient, scope } = core;
  const listQuery = { queryKey: DEVICE_TRANSFERS_QUERY_KEY, queryFn: () => fetchDeviceTransfers(http) };
  const progress = createTransferProgress(core, transfers.store);
  const receiveListeners = new Set<(transfer: DeviceTransfer) => void>();
  const handleTransfer = createTransferWorker(core, {
    transfers,
    progress,
    onReceive: (transfer) => receiveListeners.forEach((listener) => listener(transfer)),
    onReportFailure: () => scope.setTimeout(() => scope.runInBackground(refetchList()), REPORT_RETRY_DELAY_MS),
  });

  function observeList(): void {
    const unsubscribe = new QueryObserver(queryClient, listQuery).subscribe((list) => {
      if (list.isSuccess && !list.isStale && !list.isFetching) {
        list.data.forEach(handleTransfer);
      }
    });
    scope.addCleanup(unsubscribe);
  }

  function refetchList(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: DEVICE_TRANSFERS_QUERY_KEY });
  }

  connection.onConnect(once(observeList));

  return {
    listQuery,
    progressStore: progress.store,
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    async sendFile(toDeviceId, file, kind) {
      const attachment = await transfers.importFile(file, kind);
      try {
        await createDeviceTransfer(http, { toDeviceId, attachment: { ...attachment, kind } });
      } catch (error) {
        await transfers.deleteFile(attachment.id);
        throw error;
      }
      await refetchList();
    },
    async cancelTransfer({ id }) {
      await updateDeviceTransfer(http, id, { status: 'failed', failureReason: 'cancelled' });
      await refetchList();
    },
    async retryTransfer(transfer) {
      if (transfer.status === 'failed') {
        await updateDeviceTransfer(http, transfer.id, { status: 'uploading' });
        await refetchList();
      } else {
        handleTransfer(transfer);
      }
    },
    async deleteTransfer({ id, attachment }) {
      await deleteDeviceTransfer(http, id);
      await refetchList();
      await transfers.deleteFile(attachment.id);
    },
  };
}
