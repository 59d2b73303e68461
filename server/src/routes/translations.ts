import { translationRequestSchema } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';
import { translateMessage } from '../services/translations/translateMessage';

export function createTranslationsRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/translate', async (request, response) => {
    response.json(await translateMessage(context, request.caller.userId, translationRequestSchema.parse(request.body)));
  });

  return router;
}
