import type { CodeSignInRequest, SessionGrant } from '@tern/protocol';

import type { ServiceContext } from '../context';
import { lockUserByAddress } from './findUserByAddress';
import { redeemCode } from './redeemCode';
import { grantSession } from '../sessions/grantSession';

export async function signInWithCode(context: ServiceContext, request: CodeSignInRequest): Promise<SessionGrant> {
  return redeemCode(context, request, async (transaction) => {
    const user = await lockUserByAddress(transaction, context.config, request.address);
    return grantSession(transaction, { user, device: request.device, now: context.clock.now() });
  });
}
