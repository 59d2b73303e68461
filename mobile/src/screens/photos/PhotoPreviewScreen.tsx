import { ALBUM_MAX_PHOTO_COUNT } from '@tern/protocol';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocalFilePreview } from '@/components/photos/LocalFilePreview';
import { PhotoFooter, PhotoHeader } from '@/components/photos/PhotoBars';
import { PhotoPager } from '@/components/photos/PhotoPager';
import { ThumbnailStrip } from '@/components/photos/ThumbnailStrip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { SendField } from '@/components/ui/SendField';
import { useBackButton } from '@/hooks/app/useBackButton';
import { useGetConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useConversation } from '@/hooks/conversation/useConversation';
import { usePhotoPager } from '@/hooks/photos/usePhotoPager';
import { usePhotoPreview } from '@/hooks/photos/usePhotoPreview';
import type { ScreenProps } from '@/navigation/routes';
import { ThemeContext, THEMES } from '@/theme/theme';

export function PhotoPreviewScreen({ navigation, route: { params } }: ScreenProps<'PhotoPreview'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const conversation = useConversation(params.conversationId);
  const getConversationTitle = useGetConversationTitle();
  const { files, index, picker, ...preview } = usePhotoPreview(params.conversationId, params.files);
  const pager = usePhotoPager({ photos: files, index, onIndexChange: preview.setIndex });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isEmpty = files.length === 0;

  function requestClose(): void {
    if (preview.caption.trim() === '') {
      navigation.goBack();
    } else {
      setIsConfirmingDiscard(true);
    }
  }

  function renderFile(fileIndex: number, isThumbnail = false): ReactNode {
    const file = files[fileIndex];
    return file && <LocalFilePreview file={file} isThumbnail={isThumbnail} />;
  }

  useBackButton(requestClose);
  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);
  if (isEmpty) {
    return null;
  }

  return (
    <ThemeContext value={THEMES.dark}>
      <View testID="photo-preview" className="flex-1 justify-between" style={THEMES.dark.variables}>
        <PhotoPager pager={pager} renderPage={renderFile} onTap={() => Keyboard.dismiss()} />
        <PhotoHeader
          title={conversation ? getConversationTitle(conversation) : t('photos.sendPhotos')}
          subtitle={files.length > 1 ? t('photos.position', { position: index + 1, total: files.length }) : undefined}
          onClose={requestClose}
        >
          <IconButton
            icon="add-photo-alternate"
            color="white"
            label={t('photos.addPhotos')}
            isDisabled={preview.isSending || picker.isPicking || files.length >= ALBUM_MAX_PHOTO_COUNT}
            onPress={() => picker.pickPhotos('library')}
          />
          <IconButton
            icon="delete-outline"
            color="white"
            label={t('photos.removePhoto')}
            isDisabled={preview.isSending}
            onPress={preview.removeCurrentFile}
          />
        </PhotoHeader>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <PhotoFooter>
            <ThumbnailStrip pager={pager} renderThumbnail={(fileIndex) => renderFile(fileIndex, true)} />
            <SendField
              label={t('photos.caption')}
              sendLabel={t('conversation.send')}
              value={preview.caption}
              onChangeText={preview.setCaption}
              errorText={preview.errorText}
              canSend={preview.canSend}
              onSend={preview.sendFiles}
            />
          </PhotoFooter>
        </KeyboardStickyView>
        {isConfirmingDiscard && (
          <ConfirmDialog
            title={t('photos.discard.title')}
            description={t('photos.discard.description')}
            confirmLabel={t('photos.discard.confirm')}
            onConfirm={() => navigation.goBack()}
            onClose={() => setIsConfirmingDiscard(false)}
          />
        )}
      </View>
    </ThemeContext>
  );
}
