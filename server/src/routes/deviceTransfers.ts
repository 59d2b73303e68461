import { deviceTransferUpdateSchema, idSchema, newDeviceTransferSchema } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';
import { createDeviceTransfer } from '../services/deviceTransfers/createDeviceTransfer';
import { deleteDeviceTransfer } from '../services/deviceTransfers/deleteDeviceTransfer';
import { listDeviceTransfers } from '../services/deviceTransfers/listDeviceTransfers';
import { updateDeviceTransfer } from '../services/deviceTransfers/updateDeviceTransfer';

export function createDeviceTransfersRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/device-transfers', async (request, response) => {
    response.json(await listDeviceTransfers(context, request.caller));
  });

  router.post('/device-transfers', async (request, response) => {
    const id = await createDeviceTransfer(context, request.caller, newDeviceTransferSchema.parse(request.body));
    response.status(201).json({ id });
  });

  router.patch('/device-transfers/:transferId', async (request, response) => {
    const transferId = idSchema.parse(request.params.transferId);
    const update = deviceTransferUpdateSchema.parse(request.body);
    await updateDeviceTransfer(context, request.caller, { transferId, update });
    response.sendStatus(204);
  });

  router.delete('/device-transfers/:transferId', async (request, response) => {
    await deleteDeviceTransfer(context, request.caller, idSchema.parse(request.params.transferId));
    response.sendStatus(204);
  });

  return router;
}
