import { getAttachmentPath } from '@tern/protocol';
import { difference } from 'es-toolkit';

import type { Transfers } from './loadTransfers';
import { fetchDeviceTransfers } from '../api/deviceTransfers';
import type { SessionCore } from '../session/SessionCore';

/**
 * Deletes the files that an earlier run imported and that nothing will upload, such as an interrupted avatar.
 * It waits for a connection, because only the server knows which of them belong to a device transfer.
 */
export function watchOrphanedImports({ connection, http, scope }: SessionCore, transfers: Transfers): void {
  const importedPaths = Object.values(transfers.store.getState().files)
    .filter((file) => file.status === 'imported')
    .map((file) => file.path);
  if (importedPaths.length === 0) {
    return;
  }

  async function deleteOrphanedImports(): Promise<void> {
    const deviceTransfers = await fetchDeviceTransfers(http);
    const transferPaths = deviceTransfers.map(({ attachment }) => getAttachmentPath(attachment.id));
    const { files } = transfers.store.getState();
    await transfers.releaseFiles(
      difference(importedPaths, transferPaths).filter((path) => files[path]?.status === 'imported'),
    );
    unsubscribe();
  }

  const unsubscribe = connection.onConnect(() => scope.runInBackground(deleteOrphanedImports()));
}
