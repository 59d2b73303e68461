import type { DeviceTransferRow } from '../../database/schema/deviceTransfers';
import type { ServiceContext } from '../context';
import { pushToUsers } from '../notifications/pushToUsers';

/** A closed app downloads nothing, so the push asks the user to open it on the target. */
export function pushQueuedTransfer(context: ServiceContext, transfer: DeviceTransferRow): void {
  pushToUsers(context, { userIds: [transfer.userId] }, (t, { deviceId, showsPreviews }) => {
    if (deviceId !== transfer.toDeviceId) {
      return null;
    }
    return {
      target: { type: 'deviceTransfer', transferId: transfer.id },
      title: showsPreviews ? transfer.attachment.fileName : t('appName'),
      body: t('deviceTransferQueued'),
    };
  });
}
