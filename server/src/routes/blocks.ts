import { idSchema } from '@tern/protocol';
import { Router } from 'express';

import { blockUser } from '../services/blocks/blockUser';
import { listBlockedUsers } from '../services/blocks/listBlockedUsers';
import { unblockUser } from '../services/blocks/unblockUser';
import type { ServiceContext } from '../services/context';

export function createBlocksRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/blocks', async (request, response) => {
    response.json(await listBlockedUsers(context, request.caller.userId));
  });

  router.put('/blocks/:userId', async (request, response) => {
    await blockUser(context, request.caller.userId, idSchema.parse(request.params.userId));
    response.sendStatus(204);
  });

  router.delete('/blocks/:userId', async (request, response) => {
    await unblockUser(context, request.caller.userId, idSchema.parse(request.params.userId));
    response.sendStatus(204);
  });

  return router;
}
