import { getAttachmentPath } from '@tern/protocol';
import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import type { Transfer } from '@/stores/fileStore';

/** The attachment's running or failed upload or download. */
export function useTransfer(attachmentId: string): Transfer | undefined {
  return useStore(useSession().transfers.store, (state) => state.transfers[getAttachmentPath(attachmentId)]);
}
