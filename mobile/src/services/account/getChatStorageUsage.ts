import { groupBy, orderBy, sumBy } from 'es-toolkit';

import type { ChatAttachment } from '@/database/storageUsage';
import type { FileState } from '@/stores/fileStore';

import { listAttachmentPaths } from '../transfers/createFileCache';

export interface ChatStorageUsage {
  conversationId: string;
  sizeBytes: number;
}

/** Returns the chats that have files on the phone, largest first. A file in two chats counts for both. */
export function getChatStorageUsage(attachments: ChatAttachment[], files: FileState['files']): ChatStorageUsage[] {
  const usages = Object.entries(groupBy(attachments, (attachment) => attachment.conversationId)).map(
    ([conversationId, chatAttachments]) => {
      const paths = chatAttachments.flatMap(({ attachmentId }) => listAttachmentPaths(attachmentId));
      return { conversationId, sizeBytes: sumBy(paths, (path) => files[path]?.sizeBytes ?? 0) };
    },
  );
  return orderBy(usages, ['sizeBytes'], ['desc']).filter((usage) => usage.sizeBytes > 0);
}
