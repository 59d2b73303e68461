import { catchUpRequestSchema, idSchema, pageCursorSchema, seqParameterSchema } from '@tern/protocol';
import { Router } from 'express';

import { parseMembershipKey } from './parseMembershipKey';
import type { ServiceContext } from '../services/context';
import { catchUpConversation } from '../services/conversations/catchUpConversation';
import { listConversations } from '../services/conversations/listConversations';
import { openDirectConversation } from '../services/conversations/openDirectConversation';
import { openSelfConversation } from '../services/conversations/openSelfConversation';
import { getHistoryPage } from '../services/messages/getHistoryPage';
import { findVisibleMessage } from '../services/messages/selectMessages';

export function createConversationsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/conversations', async (request, response) => {
    response.json(await listConversations(context, request.caller.userId));
  });

  router.put('/conversations/direct/:userId', async (request, response) => {
    response.json(await openDirectConversation(context, request.caller.userId, idSchema.parse(request.params.userId)));
  });

  router.put('/conversations/self', async (request, response) => {
    response.json(await openSelfConversation(context, request.caller.userId));
  });

  router.post('/conversations/:conversationId/catch-up', async (request, response) => {
    response.json(
      await catchUpConversation(context, parseMembershipKey(request), catchUpRequestSchema.parse(request.body)),
    );
  });

  router.get('/conversations/:conversationId/messages', async (request, response) => {
    response.json(await getHistoryPage(context, parseMembershipKey(request), pageCursorSchema.parse(request.query)));
  });

  router.get('/conversations/:conversationId/messages/:seq', async (request, response) => {
    const seq = seqParameterSchema.parse(request.params.seq);
    response.json(await findVisibleMessage(context.database, parseMembershipKey(request), seq));
  });

  return router;
}
