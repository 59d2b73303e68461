import {
  idSchema,
  momentPageQuerySchema,
  momentReadPositionSchema,
  momentTranslationRequestSchema,
  newMomentCommentSchema,
  newMomentSchema,
} from '@tern/protocol';
import { Router, type Request } from 'express';

import type { ServiceContext } from '../services/context';
import { addMomentComment } from '../services/moments/addMomentComment';
import { createMoment } from '../services/moments/createMoment';
import { deleteMoment } from '../services/moments/deleteMoment';
import { deleteMomentComment } from '../services/moments/deleteMomentComment';
import { getMoment } from '../services/moments/getMoment';
import { getMomentStatus } from '../services/moments/getMomentStatus';
import { likeMoment } from '../services/moments/likeMoment';
import { listMomentActivities } from '../services/moments/listMomentActivities';
import { listMoments } from '../services/moments/listMoments';
import { markMomentsRead } from '../services/moments/markMomentsRead';
import type { MomentKey } from '../services/moments/momentAccess';
import { translateMoment } from '../services/moments/translateMoment';
import { unlikeMoment } from '../services/moments/unlikeMoment';

function parseMomentKey(request: Request): MomentKey {
  return { momentId: idSchema.parse(request.params.momentId), viewerId: request.caller.userId };
}

export function createMomentsRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/moments', async (request, response) => {
    response.json(await listMoments(context, request.caller.userId, momentPageQuerySchema.parse(request.query)));
  });

  router.get('/users/:userId/moments', async (request, response) => {
    const query = { ...momentPageQuerySchema.parse(request.query), authorId: idSchema.parse(request.params.userId) };
    response.json(await listMoments(context, request.caller.userId, query));
  });

  router.get('/moments/activity', async (request, response) => {
    const { cursor } = momentPageQuerySchema.parse(request.query);
    response.json(await listMomentActivities(context, request.caller.userId, cursor));
  });

  router.get('/moments/status', async (request, response) => {
    response.json(await getMomentStatus(context, request.caller.userId));
  });

  router.patch('/moments/status', async (request, response) => {
    await markMomentsRead(context, request.caller.userId, momentReadPositionSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.post('/moments', async (request, response) => {
    await createMoment(context, request.caller.userId, newMomentSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.get('/moments/:momentId', async (request, response) => {
    response.json(await getMoment(context, parseMomentKey(request)));
  });

  router.delete('/moments/:momentId', async (request, response) => {
    await deleteMoment(context, parseMomentKey(request));
    response.sendStatus(204);
  });

  router.put('/moments/:momentId/like', async (request, response) => {
    await likeMoment(context, parseMomentKey(request));
    response.sendStatus(204);
  });

  router.delete('/moments/:momentId/like', async (request, response) => {
    await unlikeMoment(context, parseMomentKey(request));
    response.sendStatus(204);
  });

  router.post('/moments/:momentId/comments', async (request, response) => {
    await addMomentComment(context, parseMomentKey(request), newMomentCommentSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.delete('/moments/:momentId/comments/:commentId', async (request, response) => {
    await deleteMomentComment(context, parseMomentKey(request), idSchema.parse(request.params.commentId));
    response.sendStatus(204);
  });

  router.post('/moments/:momentId/translate', async (request, response) => {
    const translationRequest = momentTranslationRequestSchema.parse(request.body);
    response.json(await translateMoment(context, parseMomentKey(request), translationRequest));
  });

  return router;
}
