import { deviceTransferProgressSchema } from '@tern/protocol';

import { handleEvent } from './handleEvent';
import type { DeviceSocket } from './socketServer';
import type { ServiceContext } from '../services/context';
import { publishTransferProgress } from '../services/deviceTransfers/publishTransferProgress';

export function registerDeviceTransferHandlers(context: ServiceContext, socket: DeviceSocket): void {
  handleEvent(context, socket, 'device-transfer:progress', async (payload) => {
    await publishTransferProgress(context, socket.data, deviceTransferProgressSchema.parse(payload));
    return null;
  });
}
