import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { CallPanelTiles } from '@/components/calls/CallPanelTiles';
import { DocumentTile } from '@/components/media/DocumentTile';
import { PhotoTiles } from '@/components/photos/ComposerPhotoControls';
import { AutoTranslateTile } from '@/components/translation/AutoTranslateTile';

import type { AttachmentTileProps } from './PanelTile';

export function AttachmentPanel(props: AttachmentTileProps): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="flex-row flex-wrap px-4 py-5">
      <PhotoTiles {...props} />
      <DocumentTile {...props} />
      <CallPanelTiles {...props} />
      <AutoTranslateTile {...props} />
    </ScrollView>
  );
}
