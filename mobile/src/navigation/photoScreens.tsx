import { ChatPhotoViewerScreen } from '@/screens/photos/ChatPhotoViewerScreen';
import { PhotoPreviewScreen } from '@/screens/photos/PhotoPreviewScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { SharedMediaScreen } from '@/screens/photos/SharedMediaScreen';

import { Stack } from './Stack';

export const PHOTO_SCREENS = (
  <>
    <Stack.Screen name="SharedMedia" component={SharedMediaScreen} />
    {/* The screen below shows through while a photo is swiped away. */}
    <Stack.Group screenOptions={{ presentation: 'transparentModal', gestureEnabled: false }}>
      <Stack.Screen name="PhotoPreview" component={PhotoPreviewScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="ChatPhotoViewer" component={ChatPhotoViewerScreen} />
    </Stack.Group>
  </>
);
