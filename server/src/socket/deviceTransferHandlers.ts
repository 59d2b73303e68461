import { deviceTransferProgressSchema } from '@tern/protocol';

import type { EventHandlers } from './socketServer';
import { publishTransferProgress } from '../services/deviceTransfers/publishTransferProgress';

export const DEVICE_TRANSFER_HANDLERS: EventHandlers<'device-transfer:progress'> = {
  'device-transfer:progress': async (context, socket, payload) => {
    await publishTransferProgress(context, socket.data.caller, deviceTransferProgressSchema.parse(payload));
    return null;
  },
};
