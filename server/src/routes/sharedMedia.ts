import { sharedMediaQuerySchema } from '@tern/protocol';
import { Router } from 'express';

import { parseMembershipKey } from './parseMembershipKey';
import type { ServiceContext } from '../services/context';
import { listSharedMedia } from '../services/sharedMedia/listSharedMedia';

export function createSharedMediaRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/conversations/:conversationId/media', async (request, response) => {
    const query = sharedMediaQuerySchema.parse(request.query);
    response.json(await listSharedMedia(context, parseMembershipKey(request), query));
  });

  return router;
}
