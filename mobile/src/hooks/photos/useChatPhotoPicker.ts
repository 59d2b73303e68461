import { ALBUM_MAX_PHOTO_COUNT } from '@tern/protocol';

import { useAppNavigation } from '@/hooks/app/useAppNavigation';

import { usePhotoPicker, type PhotoPickerControl } from './usePhotoPicker';

/** Picks photos and videos for a conversation, and opens their preview. */
export function useChatPhotoPicker(conversationId: string, onPick?: () => void): PhotoPickerControl {
  const navigation = useAppNavigation();
  return usePhotoPicker({
    maxCount: ALBUM_MAX_PHOTO_COUNT,
    includesVideos: true,
    onPick(files) {
      onPick?.();
      navigation.navigate('PhotoPreview', { conversationId, files });
    },
  });
}
