import type { RequestHandler } from 'express';

import type { Caller, ServiceContext } from '../services/context';
import { authenticateToken } from '../services/sessions/authenticateToken';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set for every route that is mounted after `requireSession`. */
    caller: Caller;
  }
}

export function requireSession(context: ServiceContext): RequestHandler {
  return async (request, _response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
    request.caller = await authenticateToken(context, token);
    next();
  };
}
