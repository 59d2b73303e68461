import {
  assistantGroupsSchema,
  groupNameUpdateSchema,
  groupOwnerUpdateSchema,
  idSchema,
  newGroupSchema,
  newMembersSchema,
  seqParameterSchema,
} from '@tern/protocol';
import { Router } from 'express';

import { parseMembershipKey } from './parseMembershipKey';
import type { ServiceContext } from '../services/context';
import { addGroupMembers } from '../services/groups/addGroupMembers';
import { createGroup } from '../services/groups/createGroup';
import { dissolveGroup } from '../services/groups/dissolveGroup';
import { leaveGroup } from '../services/groups/leaveGroup';
import { listGroupMembers } from '../services/groups/listGroupMembers';
import { listMessageReaders } from '../services/groups/listMessageReaders';
import { removeGroupMember } from '../services/groups/removeGroupMember';
import { renameGroup } from '../services/groups/renameGroup';
import { routeGroupsToAssistant } from '../services/groups/routeGroupsToAssistant';
import { transferGroupOwnership } from '../services/groups/transferGroupOwnership';

export function createGroupsRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/groups', async (request, response) => {
    response.status(201).json(await createGroup(context, request.caller.userId, newGroupSchema.parse(request.body)));
  });

  router.delete('/groups/:conversationId', async (request, response) => {
    await dissolveGroup(context, parseMembershipKey(request));
    response.sendStatus(204);
  });

  router.put('/groups/:conversationId/name', async (request, response) => {
    await renameGroup(context, parseMembershipKey(request), groupNameUpdateSchema.parse(request.body).name);
    response.sendStatus(204);
  });

  router.put('/groups/:conversationId/owner', async (request, response) => {
    const { userId } = groupOwnerUpdateSchema.parse(request.body);
    await transferGroupOwnership(context, parseMembershipKey(request), userId);
    response.sendStatus(204);
  });

  router.get('/groups/:conversationId/members', async (request, response) => {
    response.json(await listGroupMembers(context, parseMembershipKey(request)));
  });

  router.post('/groups/:conversationId/members', async (request, response) => {
    await addGroupMembers(context, parseMembershipKey(request), newMembersSchema.parse(request.body).userIds);
    response.sendStatus(204);
  });

  router.delete('/groups/:conversationId/members/:userId', async (request, response) => {
    await removeGroupMember(context, parseMembershipKey(request), idSchema.parse(request.params.userId));
    response.sendStatus(204);
  });

  router.delete('/groups/:conversationId/membership', async (request, response) => {
    await leaveGroup(context, parseMembershipKey(request));
    response.sendStatus(204);
  });

  router.get('/groups/:conversationId/messages/:seq/readers', async (request, response) => {
    const seq = seqParameterSchema.parse(request.params.seq);
    response.json(await listMessageReaders(context, parseMembershipKey(request), seq));
  });

  router.post('/group-assistant/groups', async (request, response) => {
    const { conversationIds } = assistantGroupsSchema.parse(request.body);
    await routeGroupsToAssistant(context, request.caller.userId, conversationIds);
    response.sendStatus(204);
  });

  return router;
}
