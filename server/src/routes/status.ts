import type { Capabilities } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';

/** These routes need no session. */
export function createStatusRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/capabilities', (_request, response) => {
    const capabilities: Capabilities = { sms: context.smsSender !== null };
    response.json(capabilities);
  });

  return router;
}
