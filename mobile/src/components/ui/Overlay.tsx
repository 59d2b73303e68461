import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsCallScreenOpen } from '@/hooks/calls/useCallState';
import { useTheme } from '@/theme/theme';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** The distance from the top of the screen that stays undimmed. */
  scrimTop?: number;
  /** Lays out `children`. */
  className?: string;
  /** A tap outside then only hides the keyboard, so that it cannot discard what was typed. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

/** A modal layer that closes on a tap outside its children, and on Android's back button. */
export function Overlay({
  label,
  scrimTop = 0,
  className = '',
  hasUnsavedInput = false,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      aria-label={label}
      // A modal would otherwise be drawn above a ringing call.
      visible={!useIsCallScreenOpen()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View className={`flex-1 ${className}`} style={useTheme().variables}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={hasUnsavedInput ? () => Keyboard.dismiss() : onClose}
          className="absolute inset-0"
        >
          <View className="flex-1 bg-scrim/50" style={{ marginTop: scrimTop }} />
        </Pressable>
        {children}
      </View>
    </Modal>
  );
}
