import { getAttachmentPath, type AttachmentVariant } from '@tern/protocol';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';

import { useLocalUri } from './useLocalFile';

/** Downloads the photo's `variant` once, and returns the URI of the most suitable copy on the phone. */
export function useImageUri(attachmentId: string, variant: AttachmentVariant): string | undefined {
  const { transfers } = useSession();
  const isOnline = useConnectionStatus() === 'online';
  const fullUri = useLocalUri(getAttachmentPath(attachmentId));
  const thumbnailUri = useLocalUri(getAttachmentPath(attachmentId, 'thumbnail'));
  const sufficientUri = variant === 'full' ? fullUri : (thumbnailUri ?? fullUri);

  useEffect(() => {
    if (!sufficientUri && isOnline) {
      transfers.requestImage(getAttachmentPath(attachmentId, variant));
    }
  }, [attachmentId, isOnline, sufficientUri, transfers, variant]);
  return sufficientUri ?? thumbnailUri;
}
