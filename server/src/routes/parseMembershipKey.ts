import { conversationReferenceSchema } from '@tern/protocol';
import type { Request } from 'express';

import type { MembershipKey } from '../services/conversations/conversationAccess';

/** For routes with a `:conversationId` parameter. */
export function parseMembershipKey(request: Request): MembershipKey {
  return { ...conversationReferenceSchema.parse(request.params), userId: request.caller.userId };
}
