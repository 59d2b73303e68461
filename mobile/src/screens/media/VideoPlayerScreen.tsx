import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DownloadProgress } from '@/components/media/DownloadProgress';
import { GalleryDeniedDialog } from '@/components/media/GalleryDeniedDialog';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useDownloadedFile } from '@/hooks/files/useDownloadedFile';
import { useFileActions } from '@/hooks/files/useFileActions';
import { useTransfer } from '@/hooks/files/useTransfer';
import { describeFile } from '@/i18n/describeFile';
import type { ScreenProps } from '@/navigation/routes';
import { ThemeContext, THEMES } from '@/theme/theme';

export function VideoPlayerScreen({ navigation, route }: ScreenProps<'VideoPlayer'>): ReactNode {
  const { attachment } = route.params;
  const { t } = useTranslation();
  const file = useDownloadedFile(attachment);
  const transfer = useTransfer(attachment.id);
  const errorText = useErrorText(transfer?.error);
  const actions = useFileActions();
  const isFocused = useIsFocused();
  // A recall or deletion removes both the file and its transfer. So does Cancel, which also leaves the screen.
  const isRemoved = !file && !transfer && isFocused;

  function cancelDownload(): void {
    actions.cancelTransfer(attachment.id);
    navigation.goBack();
  }

  const buttons = file && (
    <>
      <IconButton icon="file-download" label={t('files.save')} onPress={() => actions.saveToGallery(attachment)} />
      <IconButton icon="share" label={t('files.share')} onPress={() => actions.shareFile(attachment)} />
    </>
  );
  return (
    <ThemeContext value={THEMES.dark}>
      <View className="flex-1" style={THEMES.dark.variables}>
        {isFocused && <StatusBar style="light" />}
        <Screen
          header={
            isRemoved ? (
              <Header />
            ) : (
              <Header title={attachment.fileName} subtitle={describeFile(t, attachment)} actions={buttons} />
            )
          }
        >
          {file && <VideoPlayer uri={file.uri} onShare={() => actions.shareFile(attachment)} />}
          {!file && errorText && (
            <ErrorState description={errorText} onRetry={() => actions.downloadFile(attachment)} />
          )}
          {!file && !errorText && transfer && (
            <DownloadProgress attachment={attachment} transfer={transfer} onCancel={cancelDownload} />
          )}
          {isRemoved && (
            <EmptyState
              icon="videocam-off"
              title={t('files.unavailableTitle')}
              description={t('files.unavailableDescription')}
            />
          )}
        </Screen>
        {actions.isGalleryDenied && <GalleryDeniedDialog onClose={actions.closeGalleryDenied} />}
      </View>
    </ThemeContext>
  );
}
