import { contactUpdateSchema, friendRequestAnswerSchema, idSchema, newFriendRequestSchema } from '@tern/protocol';
import { Router } from 'express';

import type { ServiceContext } from '../services/context';
import { answerFriendRequest } from '../services/friends/answerFriendRequest';
import { listContacts } from '../services/friends/listContacts';
import { listFriendRequests } from '../services/friends/listFriendRequests';
import { removeFriend } from '../services/friends/removeFriend';
import { sendFriendRequest } from '../services/friends/sendFriendRequest';
import { updateContact } from '../services/friends/updateContact';
import { withdrawFriendRequest } from '../services/friends/withdrawFriendRequest';

export function createFriendsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/contacts', async (request, response) => {
    response.json(await listContacts(context, request.caller.userId));
  });

  router.patch('/contacts/:userId', async (request, response) => {
    const friendId = idSchema.parse(request.params.userId);
    await updateContact(context, request.caller.userId, { friendId, ...contactUpdateSchema.parse(request.body) });
    response.sendStatus(204);
  });

  router.delete('/contacts/:userId', async (request, response) => {
    await removeFriend(context, request.caller.userId, idSchema.parse(request.params.userId));
    response.sendStatus(204);
  });

  router.get('/friend-requests', async (request, response) => {
    response.json(await listFriendRequests(context, request.caller.userId));
  });

  router.post('/friend-requests', async (request, response) => {
    const status = await sendFriendRequest(context, request.caller.userId, newFriendRequestSchema.parse(request.body));
    response.status(201).json({ status });
  });

  router.patch('/friend-requests/:requestId', async (request, response) => {
    const requestId = idSchema.parse(request.params.requestId);
    const { status } = friendRequestAnswerSchema.parse(request.body);
    await answerFriendRequest(context, request.caller.userId, { requestId, status });
    response.sendStatus(204);
  });

  router.delete('/friend-requests/:requestId', async (request, response) => {
    await withdrawFriendRequest(context, request.caller.userId, idSchema.parse(request.params.requestId));
    response.sendStatus(204);
  });

  return router;
}
