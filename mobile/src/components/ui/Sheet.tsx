import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/app/useBackButton';
import { MAX_CONTENT_WIDTH, useTheme } from '@/theme/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

// By default the library announces its parts as sliders and buttons, with English labels.
const DECORATIVE_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

/** The handle, the title and a bottom margin. */
export const SHEET_FRAME_HEIGHT = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** In points, or a percentage of the screen. A sheet with a text field needs the default, to clear the keyboard. */
  height?: number | `${number}%`;
  /** False for content that scrolls without one of the sheet library's own lists. */
  isContentDraggable?: boolean;
  onClose: () => void;
}

/** Keeps VoiceOver from reaching the screen behind the sheet. */
function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      {...DECORATIVE_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" className="rounded-t-[20px] bg-card" style={style} />;
}

function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-8 self-center rounded-full bg-icon/40" />;
}

/** Opens when mounted. Unmount it in `onClose`. */
export function Sheet({ title, height = '90%', isContentDraggable = true, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sideMargin = Math.max((useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const sheetRef = useRef<BottomSheetModal>(null);

  function dismissSheet(): void {
    sheetRef.current?.dismiss();
  }

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);
  useBackButton(dismissSheet);

  return (
    <BottomSheetModal
      ref={sheetRef}
      snapPoints={[height]}
      enableDynamicSizing={false}
      enableContentPanningGesture={isContentDraggable}
      topInset={insets.top}
      style={{ marginHorizontal: sideMargin }}
      onDismiss={onClose}
      {...DECORATIVE_PROPS}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <View className="flex-1" style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}>
        <View className="flex-row items-center pe-1.5 ps-4">
          <Text role="heading" variant="title" weight="bold" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
        </View>
        {children}
      </View>
    </BottomSheetModal>
  );
}
