import { getAttachmentPath, type DeviceTransfer, type DeviceTransferProgress } from '@tern/protocol';
import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/adapters/DeviceAdapters';
import type { FileStore } from '@/stores/fileStore';

import type { SessionCore } from '../session/SessionCore';

const REPORT_INTERVAL_MS = 400;
const REPORT_TIMEOUT_MS = 10_000;

/** Exchanges live progress with the device at the other end of each transfer. */
export interface TransferProgress {
  /** The other devices' latest reports, by transfer id. A report that is not renewed is removed. */
  store: StoreApi<Record<string, DeviceTransferProgress>>;
  /** Reports this device's upload or download of `transfer` until unsubscribed. */
  reportProgress: (transfer: DeviceTransfer) => Unsubscribe;
}

export function createTransferProgress(
  { adapters: { clock }, connection, scope }: SessionCore,
  fileStore: FileStore,
): TransferProgress {
  const store = createStore<Record<string, DeviceTransferProgress>>(() => ({}));

  connection.onEvent('device-transfer:progress', (progress) => {
    const { transferId } = progress;
    store.setState({ [transferId]: progress });
    scope.setTimeout(() => {
      if (store.getState()[transferId] === progress) {
        store.setState(omit(store.getState(), [transferId]), true);
      }
    }, REPORT_TIMEOUT_MS);
  });

  return {
    store,
    reportProgress({ id: transferId, status, attachment }) {
      const path = getAttachmentPath(attachment.id);
      let reportedAt = 0;
      return fileStore.subscribe((state, previousState) => {
        const transferredBytes = state.transfers[path]?.transferredBytes ?? 0;
        const hasAdvanced = transferredBytes > (previousState.transfers[path]?.transferredBytes ?? 0);
        if (hasAdvanced && clock.now() - reportedAt >= REPORT_INTERVAL_MS) {
          reportedAt = clock.now();
          scope.runInBackground(
            connection.sendEvent('device-transfer:progress', { transferId, status, transferredBytes }),
          );
        }
      });
    },
  };
}
