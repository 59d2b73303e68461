import type { IdentityProof } from '@tern/protocol';
import { eq, inArray } from 'drizzle-orm';

import { anonymizeMentions } from './anonymizeMentions';
import { lockAccount } from './lockAccount';
import { verifyIdentity } from './verifyIdentity';
import type { Database } from '../../database/connectDatabase';
import { devices, users } from '../../database/schema/accounts';
import { attachments } from '../../database/schema/attachments';
import { memberships } from '../../database/schema/conversations';
import { releaseAttachments } from '../attachments/releaseAttachments';
import type { ServiceContext } from '../context';
import { deleteSelfConversation } from '../conversations/deleteSelfConversation';
import { removeDeviceTransfers } from '../deviceTransfers/removeDeviceTransfers';
import { deleteUserRelations } from '../friends/deleteUserRelations';
import { leaveAllGroups } from '../groups/leaveAllGroups';
import { deleteUserMoments } from '../moments/deleteUserMoments';
import { getProfile } from '../users/getProfile';
import { publishProfileChange } from '../users/publishProfileChange';

/** The user's row stays without personal data, because other people's messages and notices refer to its id. */
export async function deleteAccount(context: ServiceContext, userId: string, proof: IdentityProof): Promise<void> {
  const { database, clock, events } = context;
  await verifyIdentity(context, userId, proof);

  // These take many transactions. They come first, so that after a failure the user can still repeat the request.
  await leaveAllGroups(context, userId);
  await anonymizeMentions(context, userId);

  const { deviceIds, relatedUserIds } = await database.transaction(async (transaction) => {
    await lockAccount(transaction, userId);
    const deletedIds = {
      deviceIds: await deleteDevices(transaction, userId),
      relatedUserIds: await deleteUserRelations(transaction, userId),
    };
    await deleteUserMoments(transaction, userId);
    await deleteSelfConversation(transaction, userId);
    await anonymizeUser(transaction, userId, clock.now());
    await releaseUploads(transaction, userId);
    return deletedIds;
  });
  events.disconnectDevices(deviceIds);

  // Until the commit, a friend could still add the user to a group.
  await leaveAllGroups(context, userId);
  await publishDeletion(context, userId, relatedUserIds);
}

/** Deletes the signed-in and signed-out devices, with the transfers between them, and returns their ids. */
async function deleteDevices(transaction: Database, userId: string): Promise<string[]> {
  const userDevices = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.userId, userId))
    .for('update');
  const deviceIds = userDevices.map((device) => device.id);
  await removeDeviceTransfers(transaction, { deviceIds, failureReason: 'signed_out' });
  await transaction.delete(devices).where(eq(devices.userId, userId));
  return deviceIds;
}

async function anonymizeUser(transaction: Database, userId: string, deletedAt: Date): Promise<void> {
  await transaction
    .update(users)
    .set({ displayName: '', avatarId: null, coverId: null, email: null, phoneHmac: null, passwordHash: '', deletedAt })
    .where(eq(users.id, userId));
}

/** A file stays only while a message in someone else's chat refers to it. */
async function releaseUploads(transaction: Database, userId: string): Promise<void> {
  const uploads = await transaction
    .select({ id: attachments.id })
    .from(attachments)
    .where(eq(attachments.ownerId, userId));
  const uploadIds = uploads.map((upload) => upload.id);
  await releaseAttachments(transaction, uploadIds);
}

async function publishDeletion(context: ServiceContext, userId: string, relatedUserIds: string[]): Promise<void> {
  const { database, events } = context;
  events.publishToUsers(relatedUserIds, 'contacts:changed');
  events.publishToUsers(relatedUserIds, 'friend-requests:changed');
  await publishProfileChange(context, userId);

  // `publishProfileChange` does not reach the members of groups that the user has left.
  const conversationIds = database
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const members = await database
    .selectDistinct({ id: memberships.userId })
    .from(memberships)
    .where(inArray(memberships.conversationId, conversationIds));
  const memberIds = members.map((member) => member.id);
  events.publishToUsers(memberIds, 'profile:changed', await getProfile(database, userId));
}
