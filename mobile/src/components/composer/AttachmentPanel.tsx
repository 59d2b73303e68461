import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { AttachmentTileProps } from './PanelTile';
import { CallPanelTiles } from '../calls/CallPanelTiles';
import { DocumentTile } from '../media/DocumentTile';
import { PhotoTiles } from '../photos/ComposerPhotoControls';
import { AutoTranslateTile } from '../translation/AutoTranslateTile';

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
