import type { Account } from '@tern/protocol';
import { eq } from 'drizzle-orm';

import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import type { ServiceContext } from '../context';
import { serializeAccount } from './serializeAccount';

export async function getAccount({ database }: ServiceContext, userId: string): Promise<Account> {
  return serializeAccount(requireRow(await database.select().from(users).where(eq(users.id, userId))));
}
