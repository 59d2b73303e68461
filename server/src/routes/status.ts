import type { Capabilities } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';
import { checkReadiness } from '../services/health/checkReadiness';

/** These routes need no session. */
export function createStatusRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/capabilities', (_request, response) => {
    const capabilities: Capabilities = { sms: context.smsSender !== null, translation: context.translator !== null };
    response.json(capabilities);
  });

  router.get('/health/live', (_request, response) => {
    response.sendStatus(204);
  });

  router.get('/health/ready', async (_request, response) => {
    await checkReadiness(context);
    response.sendStatus(204);
  });

  return router;
}
