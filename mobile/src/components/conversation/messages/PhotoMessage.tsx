import type { Attachment } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SenderName } from '@/components/groups/SenderName';
import { TransferRing } from '@/components/media/TransferRing';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';
import { listItemMessages, type MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useFileControl } from '@/hooks/files/useFileControl';

import { MessageMeta } from '../MessageMeta';
import { TextMessage } from './TextMessage';
import { getCornerStyle } from '../Bubble';

// Both as in MessageRow, so that a grid lines up with the widest bubble.
const ROW_PADDING = 24;
const ROW_WIDTH_FRACTION = 0.78;
const MAX_GRID_WIDTH = 340;

function UploadProgress({ photo }: { photo: Attachment }): ReactNode {
  const { activeTransfer, cancelTransfer } = useFileControl(photo);
  return activeTransfer?.direction === 'upload' && <TransferRing transfer={activeTransfer} onCancel={cancelTransfer} />;
}

/** One photo or an album, with its caption in a bubble below. */
export function PhotoMessage({ item }: { item: MessageItem }): ReactNode {
  const navigation = useAppNavigation();
  const rowWidth = useWindowDimensions().width - ROW_PADDING;
  const maxWidth = Math.min(Math.floor(rowWidth * ROW_WIDTH_FRACTION), MAX_GRID_WIDTH);
  const { message, isOutgoing, status, isRunEnd } = item;
  const messages = listItemMessages(item);
  const hasCaption = message.body !== undefined;

  function openViewer(index: number): void {
    navigation.navigate('ChatPhotoViewer', { message: messages[index] ?? message, albumEndSeq: message.seq });
  }

  return (
    <View className={`gap-[3px] ${isOutgoing ? 'items-end' : 'items-start'}`}>
      <SenderName item={item} />
      <View>
        <PhotoGrid
          photos={messages.flatMap(({ details }) => details?.attachment ?? [])}
          maxWidth={maxWidth}
          style={getCornerStyle({ ...item, isRunEnd: isRunEnd && !hasCaption })}
          onPhotoPress={openViewer}
          renderOverlay={status === 'sending' ? (photo) => <UploadProgress photo={photo} /> : undefined}
        />
        {!hasCaption && (
          <View pointerEvents="none" className="absolute bottom-1.5 end-1.5 rounded-full bg-black/55 px-2 py-[3px]">
            <MessageMeta item={item} color="white" />
          </View>
        )}
      </View>
      {hasCaption && (
        <View style={{ maxWidth }}>
          {/* Without `details`, the caption's bubble does not repeat the quote above the photos. */}
          <TextMessage
            item={{ ...item, message: { ...message, details: undefined }, album: undefined, isRunStart: false }}
          />
        </View>
      )}
    </View>
  );
}
