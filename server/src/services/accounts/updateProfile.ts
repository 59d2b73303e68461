import type { Account, ProfileUpdate } from '@tern/protocol';
import { eq } from 'drizzle-orm';
import { compact, difference } from 'es-toolkit';

import { requireRow } from '../../database/requireRow';
import { users } from '../../database/schema/accounts';
import { releaseAttachments } from '../attachments/releaseAttachments';
import { requireOwnPhoto } from '../attachments/requireAttachmentAccess';
import type { ServiceContext } from '../context';
import { lockAccount } from './lockAccount';
import { serializeAccount } from './serializeAccount';
import { publishProfileChange } from '../users/publishProfileChange';

export async function updateProfile(context: ServiceContext, userId: string, update: ProfileUpdate): Promise<Account> {
  await context.rateLimiter.consumePoints('accountUpdates', userId);

  const user = await context.database.transaction(async (transaction) => {
    const previousUser = await lockAccount(transaction, userId);
    for (const attachmentId of getPictureIds(update)) {
      await requireOwnPhoto(transaction, { userId, attachmentId });
    }
    const updatedUser = requireRow(await transaction.update(users).set(update).where(eq(users.id, userId)).returning());
    await releaseAttachments(transaction, difference(getPictureIds(previousUser), getPictureIds(updatedUser)));
    return updatedUser;
  });

  context.events.publishToUsers([userId], 'account:changed');
  context.backgroundTasks.start(publishProfileChange(context, userId));
  return serializeAccount(user);
}

function getPictureIds({ avatarId, coverId }: ProfileUpdate): string[] {
  return compact([avatarId, coverId]);
}
