import { deviceLinkTokenSchema, deviceUpdateSchema, idSchema } from '@tern/protocol';
import { Router, type Request } from 'express';

import type { ServiceContext } from '../services/context';
import { approveDeviceLink } from '../services/deviceLinks/approveDeviceLink';
import { getLinkingDevice } from '../services/deviceLinks/getLinkingDevice';
import type { DeviceKey } from '../services/devices/activeDevices';
import { listDevices } from '../services/devices/listDevices';
import { renameDevice } from '../services/devices/renameDevice';
import { signOut } from '../services/sessions/signOut';

function parseDeviceKey(request: Request): DeviceKey {
  return { userId: request.caller.userId, deviceId: idSchema.parse(request.params.deviceId) };
}

export function createDevicesRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/devices', async (request, response) => {
    response.json(await listDevices(context, request.caller));
  });

  router.patch('/devices/:deviceId', async (request, response) => {
    await renameDevice(context, parseDeviceKey(request), deviceUpdateSchema.parse(request.body).name);
    response.sendStatus(204);
  });

  router.delete('/devices/:deviceId', async (request, response) => {
    await signOut(context, parseDeviceKey(request));
    response.sendStatus(204);
  });

  router.get('/device-links/:code', async (request, response) => {
    response.json(await getLinkingDevice(context, deviceLinkTokenSchema.parse(request.params.code)));
  });

  router.post('/device-links/:code/approval', async (request, response) => {
    await approveDeviceLink(context, request.caller, deviceLinkTokenSchema.parse(request.params.code));
    response.sendStatus(204);
  });

  return router;
}
