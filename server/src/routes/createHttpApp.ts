import { ApiError, PAYLOAD_MAX_BYTES } from '@tern/protocol';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './account';
import { createAttachmentsRouter } from './attachments';
import { createAuthRouter } from './auth';
import { createBlocksRouter } from './blocks';
import { createCategoriesRouter } from './categories';
import { createConversationsRouter } from './conversations';
import { createConversationSettingsRouter } from './conversationSettings';
import { createDevicesRouter } from './devices';
import { createDeviceTransfersRouter } from './deviceTransfers';
import { createFriendsRouter } from './friends';
import { createGroupsRouter } from './groups';
import { createMomentsRouter } from './moments';
import { createNotificationsRouter } from './notifications';
import { createSearchRouter } from './search';
import { createSharedMediaRouter } from './sharedMedia';
import { createStatusRouter } from './status';
import { createTranslationsRouter } from './translations';
import { createUsersRouter } from './users';
import { createErrorHandler } from '../middleware/errorMapping';
import { recordRequestMetrics } from '../middleware/recordRequestMetrics';
import { requireSession } from '../middleware/requireSession';
import type { ServiceContext } from '../services/context';
import { assertDatabaseCapacity } from '../services/health/assertDatabaseCapacity';

export function createHttpApp(context: ServiceContext): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  if (context.metrics) {
    app.use(recordRequestMetrics(context.metrics));
  }
  app.use(helmet());
  app.use(cors({ origin: context.config.allowedOrigins, maxAge: 600 }));
  app.use((_request, response, next) => {
    // Keeps responses out of the phone's HTTP cache, which a sign-out does not clear.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: PAYLOAD_MAX_BYTES }));

  app.use(createStatusRouter(context));
  app.use((_request, _response, next) => {
    assertDatabaseCapacity(context);
    next();
  });
  app.use(createAuthRouter(context));

  app.use(requireSession(context));
  app.use(createConversationsRouter(context));
  app.use(createConversationSettingsRouter(context));
  app.use(createAccountRouter(context));
  app.use(createAttachmentsRouter(context));
  app.use(createDevicesRouter(context));
  app.use(createDeviceTransfersRouter(context));
  app.use(createFriendsRouter(context));
  app.use(createCategoriesRouter(context));
  app.use(createBlocksRouter(context));
  app.use(createGroupsRouter(context));
  app.use(createNotificationsRouter(context));
  app.use(createUsersRouter(context));
  app.use(createTranslationsRouter(context));
  app.use(createSearchRouter(context));
  app.use(createMomentsRouter(context));
  app.use(createSharedMediaRouter(context));

  app.use((request) => {
    throw new ApiError('not_found', `Route ${request.method} ${request.path} does not exist`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
