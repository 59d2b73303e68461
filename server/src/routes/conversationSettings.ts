import { clearHistoryRequestSchema, conversationSettingsUpdateSchema } from '@tern/protocol';
import { Router } from 'express';

import { parseMembershipKey } from './parseMembershipKey';
import type { ServiceContext } from '../services/context';
import { clearHistory } from '../services/conversations/clearHistory';
import { updateConversationSettings } from '../services/conversations/updateConversationSettings';

export function createConversationSettingsRouter(context: ServiceContext): Router {
  const router = Router();

  router.patch('/conversations/:conversationId/settings', async (request, response) => {
    const update = conversationSettingsUpdateSchema.parse(request.body);
    await updateConversationSettings(context, parseMembershipKey(request), update);
    response.sendStatus(204);
  });

  router.post('/conversations/:conversationId/clear', async (request, response) => {
    await clearHistory(context, parseMembershipKey(request), clearHistoryRequestSchema.parse(request.body));
    response.sendStatus(204);
  });

  return router;
}
