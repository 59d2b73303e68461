import { searchRequestSchema } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';
import { searchMessages } from '../services/search/searchMessages';

export function createSearchRouter(context: ServiceContext): Router {
  const router = Router();

  // A POST keeps the query out of proxies' access logs.
  router.post('/search', async (request, response) => {
    response.json(await searchMessages(context, request.caller.userId, searchRequestSchema.parse(request.body)));
  });

  return router;
}
