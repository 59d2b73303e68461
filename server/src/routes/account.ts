import { accountUpdateSchema } from '@tern/protocol';
import { Router } from 'express';

import { getAccount } from '../services/accounts/getAccount';
import { updateAccount } from '../services/accounts/updateAccount';
import type { ServiceContext } from '../services/context';
import { signOut } from '../services/sessions/signOut';

export function createAccountRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json(await getAccount(context, request.caller.userId));
  });

  router.patch('/account', async (request, response) => {
    response.json(await updateAccount(context, request.caller.userId, accountUpdateSchema.parse(request.body)));
  });

  router.delete('/session', async (request, response) => {
    await signOut(context, request.caller);
    response.sendStatus(204);
  });

  return router;
}
