import { getAttachmentPath, type Attachment } from '@tern/protocol';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { LocalFile } from '@/adapters/Files';
import { useSession } from '@/context/SessionContext';
import { selectWholeFile } from '@/stores/fileStore';

/** The URI of the phone's whole copy of `path` on the API, if it has one. */
export function useLocalUri(path: string): string | undefined {
  const { adapters, transfers } = useSession();
  const name = useStore(transfers.store, (state) => selectWholeFile(state, path)?.name);
  return useMemo(() => name && adapters.files.getUri(name), [adapters, name]);
}

export function useLocalFile(attachment: Attachment): LocalFile | undefined {
  const uri = useLocalUri(getAttachmentPath(attachment.id));
  return useMemo(() => (uri ? { ...attachment, uri } : undefined), [attachment, uri]);
}
