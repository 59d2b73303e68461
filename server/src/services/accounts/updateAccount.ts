import type { Account, AccountUpdate } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { serializeAccount } from './serializeAccount';
import { publishProfileChange } from '../users/publishProfileChange';

export async function updateAccount(context: ServiceContext, userId: string, update: AccountUpdate): Promise<Account> {
  await context.rateLimiter.consumePoints('accountUpdates', userId);
  const user = requireRow(await context.database.update(users).set(update).where(eq(users.id, userId)).returning());

  context.events.publishToUsers([userId], 'account:changed');
  if ('sharesLastSeen' in update || 'sharesReadReceipts' in update) {
    context.backgroundTasks.start(publishProfileChange(context, userId));
  }
  return serializeAccount(user);
}
