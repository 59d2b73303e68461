import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  /** Names the consequence. */
  description: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay className="items-center justify-center p-6" onClose={onClose}>
      <View role="alertdialog" aria-label={title} className="w-full max-w-[340px] rounded-3xl bg-card p-5">
        <Text role="heading" variant="title" weight="bold">
          {title}
        </Text>
        <Text variant="callout" color="text-secondary" className="mt-2">
          {description}
        </Text>
        <View className="mt-5 flex-row flex-wrap gap-2.5">
          <Button label={t('common.cancel')} variant="neutral" onPress={onClose} className="grow" />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => {
              onClose();
              onConfirm();
            }}
            className="grow"
          />
        </View>
      </View>
    </Overlay>
  );
}
