import { ApiError, PAYLOAD_MAX_BYTES } from '@tern/protocol';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './account';
import { createAttachmentsRouter } from './attachments';
import { createAuthRouter } from './auth';
import { createConversationsRouter } from './conversations';
import { createFriendsRouter } from './friends';
import { createStatusRouter } from './status';
import { createUsersRouter } from './users';
import { createErrorHandler } from '../middleware/errorMapping';
import { requireSession } from '../middleware/requireSession';
import type { ServiceContext } from '../services/context';

export function createHttpApp(context: ServiceContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet());
  app.use(cors({ origin: context.config.allowedOrigins, maxAge: 600 }));
  app.use((_request, response, next) => {
    // Keeps responses out of the phone's HTTP cache, which a sign-out does not clear.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: PAYLOAD_MAX_BYTES }));

  app.use(createStatusRouter(context));
  app.use(createAuthRouter(context));

  app.use(requireSession(context));
  app.use(createConversationsRouter(context));
  app.use(createAccountRouter(context));
  app.use(createAttachmentsRouter(context));
  app.use(createFriendsRouter(context));
  app.use(createUsersRouter(context));

  app.use((request) => {
    throw new ApiError('not_found', `Route ${request.method} ${request.path} does not exist`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
