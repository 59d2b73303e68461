import type { Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { ColorName } from '@/theme/theme';
import { getFileExtension } from '@/utils/fileNames';

interface FileType {
  icon: IconName;
  color: ColorName;
  mimePrefix?: string;
  extensions?: string[];
}

const FILE_TYPES: FileType[] = [
  { icon: 'picture-as-pdf', color: 'tile-red', mimePrefix: 'application/pdf', extensions: ['pdf'] },
  { icon: 'table-chart', color: 'tile-green', extensions: ['xls', 'xlsx', 'ods', 'csv', 'numbers'] },
  { icon: 'slideshow', color: 'tile-amber', extensions: ['ppt', 'pptx', 'odp', 'key'] },
  { icon: 'description', color: 'tile-blue', mimePrefix: 'text/', extensions: ['doc', 'docx', 'odt', 'rtf', 'pages'] },
  { icon: 'folder-zip', color: 'tile-indigo', extensions: ['zip', 'rar', '7z', 'tar', 'gz'] },
  { icon: 'image', color: 'tile-cyan', mimePrefix: 'image/' },
  { icon: 'movie', color: 'tile-violet', mimePrefix: 'video/' },
  { icon: 'music-note', color: 'tile-rose', mimePrefix: 'audio/' },
];
const UNKNOWN_FILE_TYPE: FileType = { icon: 'insert-drive-file', color: 'tile-slate' };

interface FileTypeTileProps {
  file: Pick<Attachment, 'fileName' | 'mimeType'>;
  size?: number;
}

export function FileTypeTile({ file, size = 44 }: FileTypeTileProps): ReactNode {
  const extension = getFileExtension(file.fileName);
  const { icon, color } =
    FILE_TYPES.find(
      ({ mimePrefix, extensions = [] }) =>
        extensions.includes(extension) || (mimePrefix && file.mimeType.startsWith(mimePrefix)),
    ) ?? UNKNOWN_FILE_TYPE;
  return <IconTile icon={icon} color={color} size={size} />;
}
