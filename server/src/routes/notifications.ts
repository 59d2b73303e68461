import { pushRegistrationSchema } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';
import { registerPushToken } from '../services/notifications/registerPushToken';

export function createNotificationsRouter(context: ServiceContext): Router {
  const router = Router();

  router.put('/push-token', async (request, response) => {
    const registration = pushRegistrationSchema.parse(request.body);
    response.json(await registerPushToken(context, request.caller.deviceId, registration));
  });

  return router;
}
