import type { Attachment } from '@tern/protocol';

import type { SqliteConnection } from '@/adapters/Sqlite';

import { defineJsonTable } from './jsonTable';

export type FileCategory = 'photo' | 'video' | 'voice' | 'document';

/** A file in the app's directory. */
export interface StoredFile {
  /** The content's path on the API, which is also the row's id. */
  path: string;
  /** Relative to the directory, whose absolute path changes with each iOS update. */
  name: string;
  category: FileCategory;
  /** An `imported` file is whole but not yet on the server, and a `partial` one is being downloaded. */
  status: 'imported' | 'partial' | 'complete';
  sizeBytes: number;
  /** Clearing the cache leaves a kept file. */
  isKept?: boolean;
  /** Set while a download that the user asked for is unfinished, so that it continues after a restart. */
  resumableAttachment?: Attachment;
  createdAt: number;
}

export const storedFilesTable = defineJsonTable<StoredFile>('stored_files');

/** Returns the attachments that have lost a cached message, and whether another cached message still has them. */
export function selectReleasedAttachments(
  connection: SqliteConnection,
): Promise<{ rowId: number; id: string; isReferenced: 0 | 1 }[]> {
  return connection.selectRows(
    `SELECT rowid AS rowId, id, EXISTS (SELECT 1 FROM messages WHERE attachment_id = released_attachments.id) AS isReferenced
     FROM released_attachments ORDER BY rowid`,
  );
}

export function deleteReleasedAttachments(connection: SqliteConnection, lastRowId: number): Promise<void> {
  return connection.runStatement('DELETE FROM released_attachments WHERE rowid <= ?', [lastRowId]);
}
