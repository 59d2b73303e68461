import type { Attachment, NewMoment } from '@tern/protocol';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';

import { matchAnyId } from '../../database/columns';
import type { Database } from '../../database/connectDatabase';
import { attachments } from '../../database/schema/attachments';
import { momentPhotos, moments } from '../../database/schema/moments';
import { releaseAttachments } from '../attachments/releaseAttachments';
import { requireOwnPhoto } from '../attachments/requireAttachmentAccess';
import { serializeAttachment } from '../attachments/serializeAttachment';

export async function insertMomentPhotos(
  transaction: Database,
  authorId: string,
  { id: momentId, photoIds }: NewMoment,
): Promise<void> {
  for (const [sortOrder, attachmentId] of photoIds.entries()) {
    await requireOwnPhoto(transaction, { userId: authorId, attachmentId });
    await transaction.insert(momentPhotos).values({ momentId, sortOrder, attachmentId });
  }
}

/** Returns the photos in order, by the id of their post. A post without any has no entry. */
export async function selectMomentPhotos(
  database: Database,
  momentIds: string[],
): Promise<Record<string, Attachment[]>> {
  const rows = await database
    .select({ momentId: momentPhotos.momentId, attachment: attachments })
    .from(momentPhotos)
    .innerJoin(attachments, eq(attachments.id, momentPhotos.attachmentId))
    .where(matchAnyId(momentPhotos.momentId, momentIds))
    .orderBy(momentPhotos.sortOrder);
  return mapValues(
    groupBy(rows, (row) => row.momentId),
    (photoRows) => photoRows.map((row) => serializeAttachment(row.attachment)),
  );
}

/** `momentFilter` is a condition on `moments`. */
export async function deleteMomentPhotos(transaction: Database, momentFilter: SQL): Promise<void> {
  const photos = await transaction
    .delete(momentPhotos)
    .where(inArray(momentPhotos.momentId, transaction.select({ id: moments.id }).from(moments).where(momentFilter)))
    .returning();
  await releaseAttachments(
    transaction,
    photos.map((photo) => photo.attachmentId),
  );
}
