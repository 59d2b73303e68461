import { deleteAttachmentBytes, deleteAttachmentRows } from './deleteAttachments';
import { matchUnfinishedUpload } from './ownUploads';
import type { AttachmentKey } from './requireAttachmentAccess';
import { awaitStorage } from './storageErrors';
import type { ServiceContext } from '../context';

/** Deletes the user's unfinished upload. Does nothing if there is none. */
export async function cancelUpload(context: ServiceContext, key: AttachmentKey): Promise<void> {
  const [storageKey] = await context.database.transaction((transaction) =>
    deleteAttachmentRows(transaction, matchUnfinishedUpload(key)),
  );
  if (storageKey) {
    await awaitStorage(context.logger, deleteAttachmentBytes(context, storageKey));
  }
}
