import {
  accountDeletionSchema,
  accountUpdateSchema,
  addressChangeSchema,
  credentialSchema,
  passwordChangeSchema,
  profileUpdateSchema,
} from '@tern/protocol';
import { Router } from 'express';

import { changeAddress } from '../services/accounts/changeAddress';
import { changePassword } from '../services/accounts/changePassword';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { getAccount } from '../services/accounts/getAccount';
import { getStorageUsage } from '../services/accounts/getStorageUsage';
import { updateAccount } from '../services/accounts/updateAccount';
import { updateProfile } from '../services/accounts/updateProfile';
import { checkCredential } from '../services/accounts/verifyIdentity';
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

  router.patch('/account/profile', async (request, response) => {
    response.json(await updateProfile(context, request.caller.userId, profileUpdateSchema.parse(request.body)));
  });

  router.get('/account/storage', async (request, response) => {
    response.json(await getStorageUsage(context, request.caller.userId));
  });

  router.post('/account/credential-checks', async (request, response) => {
    await checkCredential(context, request.caller.userId, credentialSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.put('/account/address', async (request, response) => {
    response.json(await changeAddress(context, request.caller.userId, addressChangeSchema.parse(request.body)));
  });

  router.put('/account/password', async (request, response) => {
    await changePassword(context, request.caller, passwordChangeSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.post('/account/deletion', async (request, response) => {
    await deleteAccount(context, request.caller.userId, accountDeletionSchema.parse(request.body).proof);
    response.sendStatus(204);
  });

  router.delete('/session', async (request, response) => {
    await signOut(context, request.caller);
    response.sendStatus(204);
  });

  return router;
}
