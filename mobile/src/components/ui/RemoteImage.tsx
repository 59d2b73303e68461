import type { AttachmentVariant } from '@tern/protocol';
import type { ReactNode } from 'react';

import { AttachmentImage } from '../media/AttachmentImage';

interface RemoteImageProps {
  /** A profile's `avatarUrl` or `coverUrl`, which ends with the attachment's id. */
  path: string;
  variant?: AttachmentVariant;
}

/** Fills its parent with the image, which is downloaded once and then available offline. */
export function RemoteImage({ path, variant }: RemoteImageProps): ReactNode {
  return <AttachmentImage attachment={{ id: path.slice(path.lastIndexOf('/') + 1) }} variant={variant} />;
}
