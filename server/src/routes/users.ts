import { idSchema, phoneMatchRequestSchema, profileBatchRequestSchema, userLookupSchema } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';
import { listFriendPresence } from '../services/presence/listFriendPresence';
import { getProfile } from '../services/users/getProfile';
import { listProfiles } from '../services/users/listProfiles';
import { lookUpUsers } from '../services/users/lookUpUsers';
import { matchPhoneHashes } from '../services/users/matchPhoneHashes';

export function createUsersRouter(context: ServiceContext): Router {
  const router = Router();

  // A POST keeps the address out of proxies' access logs.
  router.post('/users/lookup', async (request, response) => {
    response.json(await lookUpUsers(context, request.caller.userId, userLookupSchema.parse(request.body)));
  });

  router.post('/users/phone-matches', async (request, response) => {
    response.json(await matchPhoneHashes(context, request.caller.userId, phoneMatchRequestSchema.parse(request.body)));
  });

  router.post('/users/profiles', async (request, response) => {
    response.json(await listProfiles(context.database, profileBatchRequestSchema.parse(request.body).userIds));
  });

  router.get('/users/:userId', async (request, response) => {
    response.json(await getProfile(context.database, idSchema.parse(request.params.userId)));
  });

  router.get('/presence', async (request, response) => {
    response.json(await listFriendPresence(context, request.caller.userId));
  });

  return router;
}
