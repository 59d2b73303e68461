import type { Attachment } from '@tern/protocol';
import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFileControl } from '@/hooks/files/useFileControl';
import { describeProgress, describeVideo } from '@/i18n/describeFile';

import { TransferRing } from './TransferRing';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

/** A video's first frame, duration and size. A tap plays it. */
export function VideoPreview({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { isLocal, activeTransfer, label, handlePress, cancelTransfer } = useFileControl(attachment);
  const { id, placeholder, width = 1, height = 1 } = attachment;
  return (
    <View
      className="-mx-1 items-center justify-center overflow-hidden rounded-xl bg-black"
      style={{ aspectRatio: clamp(width / height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) }}
    >
      <Pressable
        role="button"
        aria-label={label}
        onPress={handlePress}
        className="absolute inset-0 items-center justify-center active:opacity-80"
      >
        <Image
          source={placeholder}
          recyclingKey={id}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />

        {!activeTransfer && (
          <View className="size-12 items-center justify-center rounded-full bg-black/50">
            <Icon name="play-arrow" size={32} color="white" />
          </View>
        )}
      </Pressable>
      <View
        pointerEvents="none"
        className="absolute start-1.5 top-1.5 flex-row items-center gap-0.5 rounded-full bg-black/60 px-2 py-0.5"
      >
        {!isLocal && !activeTransfer && <Icon name="file-download" size={14} color="white" />}
        <Text variant="caption" color="white">
          {activeTransfer ? describeProgress(t, activeTransfer) : describeVideo(t, attachment)}
        </Text>
      </View>
      {activeTransfer && <TransferRing transfer={activeTransfer} onCancel={cancelTransfer} />}
    </View>
  );
}
