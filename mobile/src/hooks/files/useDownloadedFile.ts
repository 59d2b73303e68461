import type { Attachment } from '@tern/protocol';
import { noop } from 'es-toolkit';
import { useLayoutEffect } from 'react';

import type { LocalFile } from '@/adapters/Files';
import { useSession } from '@/context/SessionContext';

import { useLocalFile } from './useLocalFile';

/** Starts the attachment's download before the first paint, and returns the file once it is on the phone. */
export function useDownloadedFile(attachment: Attachment): LocalFile | undefined {
  const { transfers } = useSession();
  useLayoutEffect(() => {
    // `useTransfer` reports the failure.
    transfers.downloadAttachment(attachment).catch(noop);
  }, [attachment, transfers]);
  return useLocalFile(attachment);
}
