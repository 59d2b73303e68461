import {
  codeRequestSchema,
  codeSignInRequestSchema,
  deviceLinkSchema,
  newDeviceLinkSchema,
  passwordResetRequestSchema,
  passwordSignInRequestSchema,
  signUpRequestSchema,
} from '@tern/protocol';
import { Router } from 'express';

import { getClientNetwork } from './getClientNetwork';
import { resetPassword } from '../services/accounts/resetPassword';
import { sendCode } from '../services/accounts/sendCode';
import { signInWithCode } from '../services/accounts/signInWithCode';
import { signInWithPassword } from '../services/accounts/signInWithPassword';
import { signUp } from '../services/accounts/signUp';
import type { ServiceContext } from '../services/context';
import { collectLinkedSession } from '../services/deviceLinks/collectLinkedSession';
import { createDeviceLink } from '../services/deviceLinks/createDeviceLink';

/** These routes need no session. */
export function createAuthRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/auth/codes', async (request, response) => {
    await sendCode(context, { ...codeRequestSchema.parse(request.body), clientNetwork: getClientNetwork(request.ip) });
    response.sendStatus(204);
  });

  router.post('/auth/sign-up', async (request, response) => {
    response.status(201).json(await signUp(context, signUpRequestSchema.parse(request.body)));
  });

  router.post('/auth/sign-in/password', async (request, response) => {
    const body = passwordSignInRequestSchema.parse(request.body);
    response.json(await signInWithPassword(context, { ...body, clientNetwork: getClientNetwork(request.ip) }));
  });

  router.post('/auth/sign-in/code', async (request, response) => {
    response.json(await signInWithCode(context, codeSignInRequestSchema.parse(request.body)));
  });

  router.post('/auth/password-reset', async (request, response) => {
    response.json(await resetPassword(context, passwordResetRequestSchema.parse(request.body)));
  });

  router.post('/auth/device-links', async (request, response) => {
    const { device } = newDeviceLinkSchema.parse(request.body);
    response.status(201).json(await createDeviceLink(context, { device, clientNetwork: getClientNetwork(request.ip) }));
  });

  router.post('/auth/sign-in/device-link', async (request, response) => {
    response.json(await collectLinkedSession(context, deviceLinkSchema.parse(request.body)));
  });

  return router;
}
