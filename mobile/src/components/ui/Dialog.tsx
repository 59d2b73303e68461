import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  role?: 'alertdialog';
  title: string;
  confirmButton: ButtonProps;
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

/** Stays above the keyboard. The title and `children` scroll when they do not fit, so the buttons stay in view. */
export function Dialog({ role, title, confirmButton, hasUnsavedInput, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <Overlay
      label={title}
      className="items-center justify-center p-4"
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
    >
      <View
        role={role}
        aria-label={role && title}
        className="w-full max-w-[340px] shrink gap-4 rounded-3xl border border-border bg-card p-5"
        style={{ marginTop: insets.top, marginBottom: Math.max(insets.bottom, keyboardHeight) }}
      >
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3">
          <Text role="heading" variant="title" weight="bold">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap-reverse gap-2.5">
          <Button label={t('common.cancel')} variant="neutral" onPress={onClose} className="grow" />
          <Button {...confirmButton} className="grow" />
        </View>
      </View>
    </Overlay>
  );
}
